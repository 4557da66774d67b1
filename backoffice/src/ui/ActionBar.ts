import {Card, styled} from '@mui/material';

/** Stays in view at the foot of a long page. */
export const ActionBar = styled(Card)(({theme}) => ({
  position: 'sticky',
  bottom: 12,
  zIndex: 3,
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  gap: 12,
  padding: 8,
  boxShadow: `0 0 0 1px ${theme.palette.patli.colors.track}, 0 12px 0 ${theme.palette.background.default}`,
}));
