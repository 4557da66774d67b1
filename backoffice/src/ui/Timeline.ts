import {styled} from '@mui/material';

export const Timeline = styled('ol')(({theme}) => {
  const {colors} = theme.palette.patli;
  return {
    ...theme.typography.body2,
    listStyle: 'none',
    margin: 0,
    padding: 0,
    li: {position: 'relative', paddingLeft: 24},
    'li::after': {
      content: '""',
      position: 'absolute',
      left: 0,
      top: 5,
      width: 10,
      height: 10,
      borderRadius: '50%',
      background: colors.accent,
    },
    'li:not(:last-of-type)': {
      paddingBottom: 16,
      '&::before': {
        content: '""',
        position: 'absolute',
        left: 4,
        top: 10,
        bottom: -10,
        width: 2,
        background: colors.track,
      },
    },
  };
});
