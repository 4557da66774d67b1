import {Box} from '@mui/material';
import type {LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import {type Hue, wash} from '../theme/tokens';

type IconBadgeProps = {icon: LucideIcon; hue: Hue; size?: number; picture?: string | null};

/** A picture, or without one an icon, on a wash of one hue. */
export const IconBadge = ({icon: Icon, hue, size = 44, picture}: IconBadgeProps): ReactNode => (
  <Box
    sx={{
      width: size,
      height: size,
      flexShrink: 0,
      display: 'grid',
      placeItems: 'center',
      overflow: 'hidden',
      borderRadius: '30%',
      color: `patli.inks.${hue}`,
      background: wash(hue),
      '.lucide': {width: size / 2.2, height: size / 2.2},
      img: {objectFit: 'contain'},
    }}>
    {picture ? <img src={picture} alt="" width={size} height={size} loading="lazy" /> : <Icon />}
  </Box>
);
