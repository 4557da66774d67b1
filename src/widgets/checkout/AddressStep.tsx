import {formatStreetLine, formatTownLine} from '@patli/domain';
import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddresses} from '../../features/api/addressesApi';
import type {CartView} from '../../features/cart/cartView';
import {useDestination} from '../../features/destination/useDestination';
import {addressChosen} from '../../features/redux/destinationSlice';
import {useAppDispatch} from '../../features/redux/store';
import {createStyles} from '../../shared/theme/createStyles';
import {size, space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {OptionCard} from '../../shared/ui/OptionCard';
import {TextButton} from '../../shared/ui/TextButton';
import {BlockerNotice} from './BlockerNotice';
import {CartSummary} from './CartSummary';
import {type StepAction, StepPage} from './StepPage';

export const AddressStep = ({cart, next}: {cart: CartView; next: StepAction}): ReactNode => {
  const {t} = useTranslation('checkout');
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const addresses = useAddresses().data ?? [];
  const chosen = useDestination().address;
  const openForm = (addressId?: string): void =>
    navigation.navigate('AddressForm', {addressId, deliverHere: true});
  const add = {label: t('address.add'), icon: Plus, onPress: openForm};

  if (!chosen) {
    return (
      <EmptyState
        icon={MapPin}
        hue="teal"
        title={t('address.emptyTitle')}
        text={t('address.emptyText')}
        action={add}
      />
    );
  }
  return (
    <StepPage
      next={{...next, disabled: cart.blockers.length > 0}}
      notice={<BlockerNotice cart={cart} />}>
      <Card attached>
        {addresses.map(address => (
          <OptionCard
            key={address.id}
            icon={MapPin}
            title={address.label}
            caption={`${formatStreetLine(address)}\n${formatTownLine(address)}`}
            selected={address.id === chosen.id}
            onPress={() => dispatch(addressChosen(address))}>
            <TextButton
              label={t('address.edit')}
              spokenLabel={t('address.editNamed', {label: address.label})}
              onPress={() => openForm(address.id)}
              style={styles.edit}
            />
          </OptionCard>
        ))}
        <Button variant="secondary" {...add} />
      </Card>
      <CartSummary />
    </StepPage>
  );
};

const useStyles = createStyles(({isLargeText}) => ({
  edit: {
    alignSelf: 'flex-start',
    paddingLeft: isLargeText ? space.xs : size.icon + space.md,
    marginTop: -space.md,
    marginBottom: -space.sm,
  },
}));
