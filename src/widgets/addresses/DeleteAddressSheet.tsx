import {formatStreetLine} from '@patli/domain';
import type {Address} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeleteAddress} from '../../features/api/addressesApi';
import {describeError} from '../../features/localisation/describeError';
import {ConfirmSheet} from '../../shared/ui/ConfirmSheet';

type DeleteAddressSheetProps = {address: Address; onClose: () => void};

export const DeleteAddressSheet = ({address, onClose}: DeleteAddressSheetProps): ReactNode => {
  const {t} = useTranslation('addresses', {keyPrefix: 'deletion'});
  const {mutate, isPending, error} = useDeleteAddress();
  return (
    <ConfirmSheet
      visible
      title={t('title', {label: address.label})}
      text={t('text', {address: formatStreetLine(address)})}
      confirmLabel={t('confirm')}
      loading={isPending}
      error={error ? describeError(error) : undefined}
      onConfirm={() => mutate(address.id, {onSuccess: onClose})}
      onClose={onClose}
    />
  );
};
