import {formatPhone} from '@patli/domain';
import type {Address} from '@patli/domain/api';

type TextName = Exclude<keyof Address, 'id' | 'userId' | 'lat' | 'lng' | 'isDefault'>;

export type AddressValues = Record<TextName, string> & {isDefault: boolean};

export const toAddressValues = (address: Partial<Address>): AddressValues => ({
  postcode: address.postcode ?? '',
  neighbourhood: address.neighbourhood ?? '',
  street: address.street ?? '',
  extNo: address.extNo ?? '',
  intNo: address.intNo ?? '',
  city: address.city ?? '',
  state: address.state ?? '',
  references: address.references ?? '',
  phone: formatPhone(address.phone ?? ''),
  label: address.label ?? '',
  isDefault: address.isDefault ?? false,
});
