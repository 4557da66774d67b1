import {Stack, Typography} from '@mui/material';
import type {LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import type {Hue} from '../theme/tokens';
import {IconBadge} from './IconBadge';

type EmptyStateProps = {
  icon: LucideIcon;
  hue?: Hue;
  title: string;
  text: string;
  children?: ReactNode;
};

export const EmptyState = ({
  icon,
  hue = 'violet',
  title,
  text,
  children,
}: EmptyStateProps): ReactNode => (
  <Stack sx={{alignItems: 'center', textAlign: 'center', gap: 1, px: 3, py: 6}}>
    <IconBadge icon={icon} hue={hue} size={80} />
    <Typography variant="h2" sx={{mt: 1}}>
      {title}
    </Typography>
    <Typography color="textSecondary" sx={{maxWidth: 420, mb: 1}}>
      {text}
    </Typography>
    {children}
  </Stack>
);
