import {Box, Link, Typography} from '@mui/material';
import type {ReactNode} from 'react';
import {Link as RouterLink, type To} from 'react-router-dom';

type LinesProps = {main: ReactNode; detail?: ReactNode; to?: To; noWrap?: boolean};

/** A strong line over a quiet one. Its link is how a keyboard opens a table's row. */
export const Lines = ({main, detail, to, noWrap}: LinesProps): ReactNode => (
  <Box sx={noWrap ? {whiteSpace: 'nowrap'} : {minWidth: 0, overflowWrap: 'break-word'}}>
    <Box sx={{fontWeight: 600}}>
      {to ? (
        <Link
          component={RouterLink}
          to={to}
          color="inherit"
          onClick={event => event.stopPropagation()}>
          {main}
        </Link>
      ) : (
        main
      )}
    </Box>
    <Typography component="div" variant="caption" color="textSecondary">
      {detail}
    </Typography>
  </Box>
);

export const joinFacts = (...facts: (string | null | undefined | false)[]): string =>
  facts.filter(Boolean).join(' · ');
