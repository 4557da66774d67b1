import {Box} from '@mui/material';
import {CircleAlert, type LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import {errorKey} from '../api/apiError';
import {useText} from '../i18n/useText';
import {radius, type Tone, toneSx} from '../theme/tokens';
import {Row} from './Row';

type NoticeProps = {tone: Tone; icon?: LucideIcon; action?: ReactNode; children: ReactNode};

export const Notice = ({
  tone,
  icon: Icon = CircleAlert,
  action,
  children,
}: NoticeProps): ReactNode => (
  <Row
    role={tone === 'error' ? 'alert' : 'status'}
    gap={1.5}
    sx={{
      ...toneSx(tone),
      px: 2,
      py: 0.75,
      minHeight: 48,
      borderRadius: `${radius.control}px`,
      fontWeight: 500,
    }}>
    <Icon />
    <Box sx={{flex: 1, minWidth: 0, overflowWrap: 'anywhere'}}>{children}</Box>
    {action}
  </Row>
);

export const ErrorNotice = ({error, action}: {error: unknown; action?: ReactNode}): ReactNode => {
  const t = useText();
  return error ? (
    <Notice tone="error" action={action}>
      {t(errorKey(error))}
    </Notice>
  ) : null;
};
