import type {Address} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddresses} from '../../features/api/addressesApi';
import type {ScreenProps} from '../../features/navigation/routes';
import {addressChosen} from '../../features/redux/destinationSlice';
import {useAppDispatch, useAppSelector} from '../../features/redux/store';
import {selectAccountId} from '../../features/session/sessionSlice';
import {useUser} from '../../features/session/useUser';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {AddressForm} from '../../widgets/addresses/AddressForm';
import {FormSkeleton} from '../../widgets/forms/FormSkeleton';
import {SignedOutState} from '../../widgets/status/FailureState';
import {QueryState} from '../../widgets/status/QueryState';

export const AddressFormScreen = ({route, navigation}: ScreenProps<'AddressForm'>): ReactNode => {
  const {t} = useTranslation('addresses', {keyPrefix: 'form'});
  const {addressId, deliverHere} = route.params ?? {};
  const dispatch = useAppDispatch();
  const user = useUser();
  const typedPostcode = useAppSelector(state => state.destination.postcode) ?? '';
  const addresses = useAddresses();
  // The form goes the moment its account does, or its guard would keep this screen open.
  const hasOwner = useAppSelector(selectAccountId) !== null;

  if (!addresses.data || !hasOwner) {
    return (
      <Screen ground="surface">
        <ScreenHeader title={t(addressId ? 'editTitle' : 'newTitle')} />
        {user ? (
          <QueryState query={addresses} skeleton={<FormSkeleton />}>
            {() => null}
          </QueryState>
        ) : (
          <SignedOutState />
        )}
      </Screen>
    );
  }

  const handBack = (address: Address): void => {
    if (deliverHere) dispatch(addressChosen(address));
    navigation.goBack();
  };

  const hasAddressThere = addresses.data.some(({postcode}) => postcode === typedPostcode);
  const known = {postcode: hasAddressThere ? '' : typedPostcode, phone: user?.phone ?? ''};
  return (
    <AddressForm
      draft={addresses.data.find(({id}) => id === addressId) ?? known}
      others={addresses.data.filter(({id}) => id !== addressId)}
      onSaved={handBack}
    />
  );
};
