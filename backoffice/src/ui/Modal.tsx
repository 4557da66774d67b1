import {Dialog, IconButton, Stack, Typography} from '@mui/material';
import {X} from 'lucide-react';
import {type ReactNode, useId} from 'react';
import {useText} from '../i18n/useText';
import {Row} from './Row';

type ModalProps = {title: string; onClose: () => void; actions?: ReactNode; children: ReactNode};

export const Modal = ({title, onClose, actions, children}: ModalProps): ReactNode => {
  const t = useText();
  const titleId = useId();
  return (
    <Dialog open fullWidth maxWidth="xs" aria-labelledby={titleId} onClose={onClose}>
      <Stack sx={{p: 3, gap: 2}}>
        <Row spread>
          <Typography id={titleId} variant="h2">
            {title}
          </Typography>
          <IconButton aria-label={t('ra.action.close')} onClick={onClose}>
            <X />
          </IconButton>
        </Row>
        {children}
        {actions && (
          <Row wrap sx={{justifyContent: 'flex-end'}}>
            {actions}
          </Row>
        )}
      </Stack>
    </Dialog>
  );
};
