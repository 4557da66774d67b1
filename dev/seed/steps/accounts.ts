import type {Address, AddressBody} from '@patli/domain/api';
import type {EntityManager} from 'typeorm';
import {saveOperator} from '../../../server/src/accounts/saveOperator.ts';
import {UserEntity} from '../../../server/src/accounts/user.entity.ts';
import {AddressEntity} from '../../../server/src/addresses/address.entity.ts';
import accounts from '../../accounts.json' with {type: 'json'};
import {actAs, sender, type Shop} from '../shop.ts';
import {seedMemberHistory} from './memberHistory.ts';

const HOME: AddressBody = {
  label: 'Casa',
  street: 'Colima',
  extNo: '214',
  intNo: '3',
  neighbourhood: 'Roma Norte',
  postcode: '06700',
  city: 'Cuauhtémoc',
  state: 'Ciudad de México',
  phone: '5500000001',
  references: 'Entre Jalapa y Tonalá',
};

export const ensureOperator = async (tables: EntityManager, now: number): Promise<UserEntity> => {
  const {email, password} = accounts.find(({role}) => role === 'operator')!;
  if (!(await tables.existsBy(UserEntity, {email, role: 'operator'}))) {
    await saveOperator(tables, {email, password, name: 'Operador de prueba'}, now);
  }
  return tables.findOneByOrFail(UserEntity, {email});
};

export const seedCustomers = async (shop: Shop): Promise<void> => {
  const {app, tables} = shop;
  for (const {email, password, member} of accounts.filter(({role}) => role === 'customer')) {
    if (!(await tables.existsBy(UserEntity, {email}))) {
      await sender(app)('POST', '/auth/register', {email, password, acceptsPrivacy: true});
    }
    const user = await tables.findOneByOrFail(UserEntity, {email});
    await actAs(app, user, async send => {
      const name = member ? 'Socio de prueba' : 'Cliente de prueba';
      await send('PATCH', '/me', {name, phone: HOME.phone});
      const address =
        (await tables.findOneBy(AddressEntity, {userId: user.id})) ??
        (await send<Address>('POST', '/addresses', HOME));
      if (member) await seedMemberHistory(shop, send, address);
    });
  }
};
