import type {Address} from '@patli/domain/api';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAddresses, useSaveAddress} from '../../features/api/addressesApi';
import {describeError} from '../../features/localisation/describeError';
import type {ScreenProps} from '../../features/navigation/routes';
import {useIsSignedIn} from '../../features/session/useUser';
import {showToast} from '../../features/toasts/toasts';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Screen} from '../../shared/ui/Screen';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {AddressCard, AddressCardsSkeleton} from '../../widgets/addresses/AddressCard';
import {DeleteAddressSheet} from '../../widgets/addresses/DeleteAddressSheet';
import {SignedOutState} from '../../widgets/status/FailureState';
import {QueryState} from '../../widgets/status/QueryState';

export const AddressesScreen = ({navigation}: ScreenProps<'Addresses'>): ReactNode => {
  const {t} = useTranslation('addresses');
  const isSignedIn = useIsSignedIn();
  const query = useAddresses();
  const save = useSaveAddress();
  const [deletingId, setDeletingId] = useState<string>();
  const deleting = query.data?.find(({id}) => id === deletingId);

  const add = {label: t('add'), icon: Plus, onPress: () => navigation.navigate('AddressForm')};
  const makeDefault = ({id}: Address): void =>
    save.mutate(
      {id, isDefault: true},
      {onError: error => showToast({tone: 'error', text: describeError(error)})},
    );

  const renderList = (addresses: Address[]): ReactNode =>
    addresses.length === 0 ? (
      <EmptyState
        icon={MapPinHouse}
        hue="violet"
        title={t('empty.title')}
        text={t('empty.text')}
        action={add}
      />
    ) : (
      <>
        <ScreenScroll contentContainerStyle={styles.list}>
          {addresses.map(address => (
            <AddressCard
              key={address.id}
              address={address}
              isBusy={save.isPending && save.variables.id === address.id}
              onEdit={() => navigation.navigate('AddressForm', {addressId: address.id})}
              onDelete={() => setDeletingId(address.id)}
              onMakeDefault={() => makeDefault(address)}
            />
          ))}
        </ScreenScroll>
        <ScreenFooter>
          <Button {...add} />
        </ScreenFooter>
      </>
    );

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {isSignedIn ? (
        <QueryState query={query} skeleton={<AddressCardsSkeleton />}>
          {renderList}
        </QueryState>
      ) : (
        <SignedOutState />
      )}
      {isSignedIn && deleting && (
        <DeleteAddressSheet address={deleting} onClose={() => setDeletingId(undefined)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({list: {paddingTop: space.sm}});
