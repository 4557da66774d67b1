import {FormikProvider} from 'formik';
import type {ReactNode} from 'react';
import type {ServerForm} from '../../features/forms/useServerForm';
import {Screen} from '../../shared/ui/Screen';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {DiscardGuard} from './DiscardGuard';
import {SubmitButton} from './SubmitButton';

type FormScreenProps<Values> = {
  title: string;
  form: ServerForm<Values>;
  submitLabel: string;
  /** For a form that fills in some fields by itself. */
  isEdited?: boolean;
  /** Cards, the first of them attached. */
  children: ReactNode;
};

export const FormScreen = <Values,>({
  title,
  form,
  submitLabel,
  isEdited = form.formik.dirty,
  children,
}: FormScreenProps<Values>): ReactNode => (
  <Screen>
    <ScreenHeader attached title={title} />
    <ScreenScroll>
      <FormikProvider value={form.formik}>{children}</FormikProvider>
    </ScreenScroll>
    <ScreenFooter>
      <SubmitButton pinned form={form} label={submitLabel} />
    </ScreenFooter>
    <DiscardGuard isEdited={isEdited} />
  </Screen>
);
