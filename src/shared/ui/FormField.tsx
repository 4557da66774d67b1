import {useField} from 'formik';
import type {ReactNode} from 'react';
import {TextField, type TextFieldProps} from './TextField';

/** A TextField bound to the enclosing Formik form, whose errors are already translated. */
export const FormField = ({name, ...field}: TextFieldProps & {name: string}): ReactNode => {
  const [{value}, {touched, error}, {setValue, setTouched}] = useField<string>(name);
  return (
    <TextField
      {...field}
      value={value}
      error={field.error ?? (touched ? error : undefined)}
      onChangeText={text => {
        void setValue(text);
        field.onChangeText?.(text);
      }}
      // Passing through an empty field is no mistake until the form is sent.
      onBlur={() => value !== '' && setTouched(true)}
    />
  );
};
