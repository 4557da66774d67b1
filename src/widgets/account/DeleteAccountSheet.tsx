import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteAccount} from '../../features/api/accountApi';
import {hasErrorCode} from '../../features/api/http/apiError';
import {describeError} from '../../features/localisation/describeError';
import {signOut} from '../../features/session/sessionLifecycle';
import {showToast} from '../../features/toasts/toasts';
import {useDevice} from '../../shared/native/DeviceContext';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {ConfirmSheet} from '../../shared/ui/ConfirmSheet';
import {Sheet} from '../../shared/ui/Sheet';

type DeleteAccountSheetProps = {email: string; onClose: () => void};

/** Confirms the deletion. If the server answers `open_orders`, it links to the orders instead. */
export const DeleteAccountSheet = ({email, onClose}: DeleteAccountSheetProps): ReactNode => {
  const {t} = useTranslation('account', {keyPrefix: 'deletion'});
  const navigation = useNavigation();
  const device = useDevice();
  const {mutate, isPending, error} = useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await signOut(device);
      showToast({text: t('done')});
    },
  });

  const openOrders = (): void => {
    onClose();
    navigation.navigate('Orders');
  };

  if (hasErrorCode(error, 'open_orders')) {
    return (
      <Sheet visible title={t('openOrder.title')} onClose={onClose}>
        <AppText variant="item" weight="regular" color="secondary">
          {t('openOrder.text')}
        </AppText>
        <Button label={t('seeOrders')} onPress={openOrders} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      visible
      title={t('confirmTitle')}
      text={t('confirmText', {email})}
      confirmLabel={t('confirm')}
      loading={isPending}
      error={error ? describeError(error) : undefined}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
};
