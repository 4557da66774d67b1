import {IconButton} from '@mui/material';
import {Eye, EyeOff} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {TextInput, type TextInputProps} from 'react-admin';
import {useText} from '../i18n/useText';

export const SecretInput = (props: TextInputProps): ReactNode => {
  const t = useText();
  const [isShown, setShown] = useState(false);
  const endAdornment = (
    <IconButton
      edge="end"
      aria-label={t(isShown ? 'form.hideSecret' : 'form.showSecret')}
      onClick={() => setShown(!isShown)}>
      {isShown ? <EyeOff /> : <Eye />}
    </IconButton>
  );
  return (
    <TextInput
      {...props}
      type={isShown ? 'text' : 'password'}
      slotProps={{input: {endAdornment}}}
    />
  );
};
