import type {ThemeOptions} from '@mui/material';
import {ArrowDown} from 'lucide-react';
import {type Palette, radius} from './tokens';

export const surfaceStyles = ({colors}: Palette): ThemeOptions['components'] => ({
  MuiCssBaseline: {
    styleOverrides: {
      // Keeps a focused field clear of the action bar.
      html: {scrollPaddingBottom: 96},
      '.lucide': {width: 18, height: 18, flexShrink: 0},
      '@media print': {
        'html, html body': {background: 'none', colorScheme: 'light'},
        'body .MuiSnackbar-root': {display: 'none'},
      },
    },
  },
  MuiPaper: {
    styleOverrides: {root: {backgroundImage: 'none'}, rounded: {borderRadius: radius.picture}},
  },
  MuiCard: {defaultProps: {elevation: 0}, styleOverrides: {root: {borderRadius: radius.card}}},
  MuiDialog: {
    styleOverrides: {
      paperFullWidth: {borderRadius: radius.card},
      root: {'.MuiBackdrop-root': {backgroundColor: colors.scrim}},
    },
  },
  RaNotification: {defaultProps: {anchorOrigin: {vertical: 'top', horizontal: 'center'}}},
  MuiChip: {styleOverrides: {root: {backgroundColor: colors.track}}},
  MuiSnackbarContent: {
    styleOverrides: {
      root: {borderRadius: radius.control, color: colors.surface, backgroundColor: colors.text},
    },
  },
  MuiTableCell: {
    styleOverrides: {
      root: {
        padding: 10,
        borderColor: colors.field,
        fontVariantNumeric: 'tabular-nums',
        '.MuiTableCell-alignRight + &:not(.MuiTableCell-alignRight)': {paddingLeft: 24},
        '&:first-of-type': {paddingLeft: 20},
        '&:last-of-type': {paddingRight: 20},
        '&.MuiTableCell-paddingCheckbox': {padding: '0 0 0 10px', '> *': {padding: 9}},
      },
      body: {height: 60},
      head: {
        color: colors.secondary,
        fontSize: '0.8125rem',
        fontWeight: 600,
        paddingTop: 14,
        lineHeight: 1.3,
      },
    },
  },
  MuiTableRow: {
    styleOverrides: {
      root: {'&.MuiTableRow-hover:is(:hover, :has(:checked))': {backgroundColor: colors.field}},
    },
  },
  MuiTableSortLabel: {
    defaultProps: {IconComponent: ArrowDown},
    styleOverrides: {icon: {'&&': {width: 14, height: 14}}},
  },
});
