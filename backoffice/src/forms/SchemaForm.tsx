import {Box} from '@mui/material';
import type {ReactNode} from 'react';
import {Form, type FormProps} from 'react-admin';
import type {z} from 'zod';
import {ApiError} from '../api/apiError';
import {readForm} from './readForm';

type SchemaFormProps<Schema extends z.ZodObject> = Pick<
  FormProps,
  'children' | 'defaultValues' | 'warnWhenUnsavedChanges'
> & {
  schema: Schema;
  onSubmit: (body: z.output<Schema>) => unknown;
};

// The form resets whenever its record changes. A refetch must keep the edited fields, and the
// reset that follows a save must not re-arm the unsaved-changes prompt before the redirect.
const RESET_OPTIONS = {keepDirtyValues: true, keepIsSubmitSuccessful: true};

export const SchemaForm = <Schema extends z.ZodObject>({
  schema,
  onSubmit,
  children,
  ...form
}: SchemaFormProps<Schema>): ReactNode => {
  /** Resolves to the submission errors, if any. */
  const submit = async (values: Record<string, unknown>): Promise<unknown> => {
    try {
      return await onSubmit(readForm(schema, values).body!);
    } catch (error) {
      return (error instanceof ApiError ? error : new ApiError({code: 'internal'})).body.errors;
    }
  };
  return (
    <Form
      {...form}
      noValidate
      resetOptions={RESET_OPTIONS}
      validate={values => readForm(schema, values).errors}
      onSubmit={submit}>
      <Box sx={{'> .MuiCard-root ~ .MuiCard-root': {mt: 2}}}>{children}</Box>
    </Form>
  );
};
