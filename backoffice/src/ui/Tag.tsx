import {Box} from '@mui/material';
import type {LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import {useText} from '../i18n/useText';
import {radius, type Tone, toneSx} from '../theme/tokens';

type TagProps = {tone: Tone; icon?: LucideIcon; children: ReactNode};

export const Tag = ({tone, icon: Icon, children}: TagProps): ReactNode => (
  <Box component="span" sx={[tagSx, toneSx(tone)]}>
    {Icon && <Icon />}
    {children}
  </Box>
);

type ActiveTagProps = {
  active: boolean;
  /** The grammatical gender of the record's Spanish noun. */
  gender?: 'masculine' | 'feminine';
};

export const ActiveTag = ({active, gender = 'masculine'}: ActiveTagProps): ReactNode => {
  const t = useText();
  return (
    <Tag tone={active ? 'success' : 'neutral'}>
      {t(active ? `common.active.${gender}` : `common.inactive.${gender}`)}
    </Tag>
  );
};

const tagSx = {
  display: 'inline-flex',
  alignItems: 'center',
  gap: 0.5,
  px: 1.25,
  py: 0.4,
  verticalAlign: 'middle',
  borderRadius: radius.pill,
  typography: 'caption',
  fontWeight: 600,
  whiteSpace: 'nowrap',
  '.lucide': {width: 14, height: 14},
};
