import {formatStreetLine} from '@patli/domain';
import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddresses} from '../../features/api/addressesApi';
import {addressChosen, postcodeTyped} from '../../features/redux/destinationSlice';
import {useDestination} from '../../features/destination/useDestination';
import {useAppDispatch} from '../../features/redux/store';
import {requireSignIn} from '../../features/session/signInFlow';
import {useIsSignedIn} from '../../features/session/useUser';
import {Button} from '../../shared/ui/Button';
import {OptionCard} from '../../shared/ui/OptionCard';
import {Sheet} from '../../shared/ui/Sheet';
import {TextButton} from '../../shared/ui/TextButton';
import {PostcodeForm} from './PostcodeForm';

type DestinationSheetProps = {visible: boolean; onClose: () => void};

export const DestinationSheet = ({visible, onClose}: DestinationSheetProps): ReactNode => {
  const {t} = useTranslation('cart', {keyPrefix: 'destination'});
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSignedIn = useIsSignedIn();
  const addresses = useAddresses().data ?? [];
  const chosen = useDestination();

  return (
    <Sheet visible={visible} title={t('question')} onClose={onClose}>
      {addresses.map(address => (
        <OptionCard
          key={address.id}
          icon={MapPin}
          title={address.label}
          caption={`${formatStreetLine(address)}, ${address.postcode}`}
          selected={address.id === chosen.address?.id}
          onPress={() => {
            onClose();
            dispatch(addressChosen(address));
          }}
        />
      ))}
      {addresses.length === 0 && (
        <PostcodeForm
          initial={chosen.postcode ?? ''}
          onSubmit={postcode => {
            onClose();
            dispatch(postcodeTyped(postcode));
          }}
        />
      )}
      {isSignedIn && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('addAddress')}
          onPress={() => {
            onClose();
            navigation.navigate('AddressForm', {deliverHere: true});
          }}
        />
      )}
      {!isSignedIn && (
        <TextButton
          label={t('signIn')}
          onPress={() => {
            onClose();
            requireSignIn();
          }}
        />
      )}
    </Sheet>
  );
};
