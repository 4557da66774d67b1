import type {Address, Zone} from '@patli/domain/api';
import {useAddresses} from '../api/addressesApi';
import {useZone} from '../api/zonesApi';
import {useAppSelector} from '../redux/store';

type Place = {address: Address | null; postcode: string | null};

/** The chosen address, else one at the typed postcode, else the default, else that postcode. */
const usePlace = (): Place => {
  const chosen = useAppSelector(state => state.destination);
  const addresses = useAddresses().data ?? [];
  const address =
    addresses.find(({id}) => id === chosen.addressId) ??
    addresses.find(({postcode}) => postcode === chosen.postcode) ??
    addresses[0] ??
    null;
  return {address, postcode: address?.postcode ?? chosen.postcode};
};

export const usePostcode = (): string | null => usePlace().postcode;

export const useDestination = (): Place & {zone: Zone | null} => {
  const place = usePlace();
  return {...place, zone: useZone(place.postcode).data ?? null};
};
