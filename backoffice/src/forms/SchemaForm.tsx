import {Box} from '@mui/material';
import type {ReactNode} from 'react';
import {Form, type FormProps, useNotify} from 'react-admin';
import type {z} from 'zod';
import {ApiError, errorKey} from '../api/apiError';
import {readForm} from './readForm';

type SchemaFormProps<Schema extends z.ZodObject> = Pick<
  FormProps,
  'children' | 'defaultValues' | 'warnWhenUnsavedChanges'
> & {
  schema: Schema;
  onSubmit: (body: z.output<Schema>) => unknown;
};

// A reload behind the form refreshes the fields that the operator has not touched.
const KEEP_TYPING = {keepDirtyValues: true};

export const SchemaForm = <Schema extends z.ZodObject>({
  schema,
  onSubmit,
  children,
  ...form
}: SchemaFormProps<Schema>): ReactNode => {
  const notify = useNotify();
  /** Resolves to the errors that belong beside fields. */
  const submit = async (values: Record<string, unknown>): Promise<unknown> => {
    try {
      return await onSubmit(readForm(schema, values).body!);
    } catch (error) {
      if (error instanceof ApiError && error.body.errors) return error.body.errors;
      notify(errorKey(error), {type: 'error'});
    }
  };
  return (
    <Form
      {...form}
      noValidate
      resetOptions={KEEP_TYPING}
      validate={values => readForm(schema, values).errors}
      onSubmit={submit}>
      <Box sx={{'> .MuiCard-root ~ .MuiCard-root': {mt: 2}}}>{children}</Box>
    </Form>
  );
};
