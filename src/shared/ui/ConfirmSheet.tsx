import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet} from './Sheet';

type ConfirmSheetProps = {
  visible: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  /** Says what stays as it is, where a bare "Cancel" would mislead. */
  keepLabel?: string;
  loading?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Rendered between `text` and the buttons. */
  children?: ReactNode;
};

/** Asks before something that cannot be undone. */
export const ConfirmSheet = ({
  text,
  confirmLabel,
  keepLabel,
  loading,
  error,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode => {
  const {t} = useTranslation('common');
  return (
    <Sheet {...sheet}>
      <AppText variant="item" weight="regular" color="secondary">
        {text}
      </AppText>
      {children}
      {error ? <Notice tone="error" icon={CircleAlert} text={error} /> : null}
      <Button variant="danger" label={confirmLabel} loading={loading} onPress={onConfirm} />
      <Button variant="neutral" label={keepLabel ?? t('cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
};
