import {Box, type BoxProps} from '@mui/material';
import type {ReactNode} from 'react';

type RowProps = Omit<BoxProps, 'sx'> & {
  gap?: number;
  wrap?: boolean;
  spread?: boolean;
  sx?: object;
};

export const Row = ({gap = 1, wrap, spread, sx, ...props}: RowProps): ReactNode => (
  <Box
    {...props}
    sx={{
      display: 'flex',
      alignItems: 'center',
      gap,
      flexWrap: wrap ? 'wrap' : undefined,
      justifyContent: spread ? 'space-between' : undefined,
      ...sx,
    }}
  />
);
