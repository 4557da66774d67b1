import {type FormikContextType, useFormik} from 'formik';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Keyboard, type TextInput} from 'react-native';
import {object, type Schema} from 'yup';
import type {TextFieldProps} from '../../shared/ui/TextField';
import {ApiError, type ApiErrorCode} from '../api/http/apiError';
import {describeError} from '../localisation/describeError';

type FormOptions<Values, Result> = {
  initialValues: Values;
  /** In the order of the screen, which is the order that the keyboard's Next key follows. */
  rules: Partial<Record<keyof Values, Schema>>;
  /** The server's refusals that belong beside a field. */
  blame?: Partial<Record<ApiErrorCode, keyof Values>>;
  send: (values: Values) => Promise<Result>;
  /** Runs once the form counts as saved, and only while it is still on screen. */
  onSent?: (result: Result) => void;
};

type FieldBinding = Partial<TextFieldProps> & {name: string};

export type ServerForm<Values> = {
  formik: FormikContextType<Values>;
  field: (name: keyof Values & string) => FieldBinding;
  /** A field of `length` digits, which drops whatever else is typed or pasted. */
  digitsField: (name: keyof Values & string, length: number) => FieldBinding;
  submit: () => void;
  /** Why sending failed, when no field is to blame. */
  failure: string | undefined;
};

/** A Formik form that is sent to the server. A refusal shows until something is edited. */
export const useServerForm = <Values extends Record<string, string | boolean>, Result>({
  initialValues,
  rules,
  blame,
  send,
  onSent,
}: FormOptions<Values, Result>): ServerForm<Values> => {
  const inputs = useRef<Record<string, TextInput | null>>({});
  const [error, setError] = useState<unknown>();
  const [sent, setSent] = useState<{result: Result}>();

  const formik = useFormik({
    initialValues,
    validationSchema: object(rules as Record<string, Schema>),
    onSubmit: async (values, {resetForm}) => {
      Keyboard.dismiss();
      setError(undefined);
      try {
        const result = await send(values);
        resetForm({values});
        setSent({result});
      } catch (refusal) {
        setError(refusal);
      }
    },
  });

  useEffect(() => setError(undefined), [formik.values]);

  const report = useEffectEvent((result: Result) => onSent?.(result));
  useEffect(() => {
    if (sent) report(sent.result);
  }, [sent]);

  const order = Object.keys(rules);
  const submit = async (): Promise<void> => {
    if (formik.isSubmitting) return;
    void formik.submitForm();
    const errors = await formik.validateForm();
    const firstWrong = order.find(name => name in errors);
    if (firstWrong) inputs.current[firstWrong]?.focus();
  };

  const blamed = error instanceof ApiError ? blame?.[error.code] : undefined;
  const refusalText = error ? describeError(error) : undefined;

  const field = (name: string): FieldBinding => {
    const next = order[order.indexOf(name) + 1];
    return {
      name,
      ref: input => void (inputs.current[name] = input),
      error: blamed === name ? refusalText : undefined,
      returnKeyType: next ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: () => {
        if (!next) return void submit();
        const input = inputs.current[next];
        if (input) input.focus();
        else Keyboard.dismiss();
      },
    };
  };

  return {
    formik,
    field,
    digitsField: (name, length) => ({
      ...field(name),
      inputMode: 'numeric',
      onChangeText: text => formik.setFieldValue(name, text.replace(/\D/g, '').slice(0, length)),
    }),
    submit,
    failure: blamed ? undefined : refusalText,
  };
};
