import {InputAdornment} from '@mui/material';
import {parsePesos} from '@patli/domain';
import {type ReactNode, useState} from 'react';
import {TextInput, type TextInputProps} from 'react-admin';

/** Shows pesos and holds cents. Text that is no amount stays as typed, for the form to refuse. */
export const PesosInput = (props: TextInputProps): ReactNode => {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <TextInput
      {...props}
      format={value =>
        typed ?? (typeof value === 'number' ? (value / 100).toFixed(2) : (value ?? ''))
      }
      parse={text => parsePesos(text) ?? text}
      onChange={event => setTyped(event.target.value)}
      onBlur={() => setTyped(null)}
      slotProps={{
        htmlInput: {inputMode: 'decimal'},
        input: {startAdornment: <InputAdornment position="start">$</InputAdornment>},
      }}
    />
  );
};
