import {Box} from '@mui/material';
import type {ReactNode} from 'react';
import mark from '../theme/mark.svg';

export const Wordmark = ({size}: {size: number}): ReactNode => (
  <Box
    role="img"
    aria-label="Patli"
    sx={{
      display: 'flex',
      alignItems: 'center',
      gap: 0.5,
      fontSize: size * 0.87,
      fontWeight: 700,
      lineHeight: 1,
    }}>
    <Box
      sx={{
        width: size,
        height: size,
        bgcolor: 'currentColor',
        mask: `url("${mark}") center / contain`,
        printColorAdjust: 'exact',
      }}
    />
    patli
  </Box>
);
