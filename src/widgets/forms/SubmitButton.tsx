import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import type {ServerForm} from '../../features/forms/useServerForm';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';

export const FailureNotice = ({text, pinned}: {text?: string; pinned?: boolean}): ReactNode =>
  text ? <Notice pinned={pinned} tone="error" icon={CircleAlert} text={text} /> : null;

type SubmitButtonProps<Values> = {form: ServerForm<Values>; label: string; pinned?: boolean};

/** A form's main action, under the reason why it last failed. */
export const SubmitButton = <Values,>({
  form,
  label,
  pinned,
}: SubmitButtonProps<Values>): ReactNode => (
  <>
    <FailureNotice pinned={pinned} text={form.failure} />
    <Button label={label} loading={form.formik.isSubmitting} onPress={form.submit} />
  </>
);
