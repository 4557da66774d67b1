import type {ThemeOptions} from '@mui/material';
import {ChevronDown, Square, SquareCheck, X} from 'lucide-react';
import {gradient, type Palette, radius} from './tokens';

export const controlStyles = ({colors, gradients}: Palette): ThemeOptions['components'] => ({
  MuiButtonBase: {
    styleOverrides: {
      root: {'&.Mui-focusVisible': {outline: `2px solid ${colors.accent}`, outlineOffset: 2}},
    },
  },
  MuiButton: {
    defaultProps: {disableElevation: true, disableFocusRipple: true},
    styleOverrides: {
      root: {
        borderRadius: radius.pill,
        minHeight: 44,
        paddingInline: 18,
        whiteSpace: 'nowrap',
        flexShrink: 0,
      },
      sizeSmall: {minHeight: 36, paddingInline: 14, fontSize: '0.875rem'},
      contained: {
        minWidth: 120,
        '&:not(.Mui-disabled)': {color: colors.onFill, background: gradient(90, gradients.button)},
        '&:hover': {filter: 'brightness(0.92)'},
      },
      outlined: {
        '&, &.Mui-disabled': {border: 0, backgroundColor: colors.linkTint},
        '&.MuiButton-colorError': {backgroundColor: colors.errorTint},
        '&:hover': {boxShadow: 'inset 0 0 0 1px'},
      },
    },
  },
  MuiLink: {defaultProps: {underline: 'hover'}},
  MuiTextField: {defaultProps: {variant: 'outlined', size: 'small', fullWidth: true}},
  MuiInputLabel: {
    defaultProps: {shrink: true},
    styleOverrides: {
      outlined: {
        position: 'static',
        transform: 'none',
        margin: '0 0 6px 14px',
        maxWidth: '100%',
        fontSize: '0.875rem',
        fontWeight: 500,
      },
    },
  },
  MuiOutlinedInput: {
    styleOverrides: {
      root: {borderRadius: radius.control - 2, minHeight: 44, backgroundColor: colors.surface},
      input: {'&::placeholder': {color: colors.secondary, opacity: 1}},
      notchedOutline: {top: 0, borderColor: colors.outline, legend: {display: 'none'}},
    },
  },
  MuiSelect: {
    defaultProps: {IconComponent: ChevronDown},
    styleOverrides: {icon: {right: 12, top: 'auto'}},
  },
  MuiAutocomplete: {defaultProps: {popupIcon: <ChevronDown />, clearIcon: <X />, fullWidth: true}},
  MuiCheckbox: {defaultProps: {icon: <Square />, checkedIcon: <SquareCheck />}},
  MuiSwitch: {
    styleOverrides: {
      root: {padding: 7},
      track: {borderRadius: radius.pill, backgroundColor: colors.quiet, opacity: 1},
      thumb: {color: colors.onFill, boxShadow: 'none'},
      switchBase: {
        '&.Mui-checked + .MuiSwitch-track': {backgroundColor: colors.selected, opacity: 1},
      },
    },
  },
  MuiLinearProgress: {
    styleOverrides: {
      root: {height: 8, borderRadius: radius.pill, backgroundColor: colors.track},
      bar: {borderRadius: radius.pill, backgroundColor: colors.accent},
    },
  },
});
