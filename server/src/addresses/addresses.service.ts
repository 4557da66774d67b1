import {Injectable} from '@nestjs/common';
import type {Address, AddressBody, AddressPatch} from '@patli/domain/api';
import type {EntityManager} from 'typeorm';
import {lockCaller} from '../accounts/lockUser.ts';
import {Clock} from '../clock.ts';
import {Database} from '../database/database.service.ts';
import {ApiError, type Caller, found} from '../http/index.ts';
import {AddressEntity} from './address.entity.ts';

const MAX_ADDRESSES = 20;

const toAddress = ({createdAt, ...address}: AddressEntity): Address => address;

const addressesOf = (manager: EntityManager, userId: string): Promise<AddressEntity[]> =>
  manager.find(AddressEntity, {
    where: {userId},
    order: {isDefault: 'DESC', createdAt: 'DESC', id: 'ASC'},
  });

const makeDefault = async (manager: EntityManager, {id, userId}: AddressEntity): Promise<void> => {
  await manager.update(AddressEntity, {userId, isDefault: true}, {isDefault: false});
  await manager.update(AddressEntity, id, {isDefault: true});
};

/** Someone who has addresses has exactly one default. When it goes, the newest other one takes over. */
@Injectable()
export class AddressesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async list(caller: Caller): Promise<Address[]> {
    return (await addressesOf(this.database.manager, caller.id)).map(toAddress);
  }

  create(caller: Caller, {isDefault, ...fields}: AddressBody): Promise<Address> {
    return this.change(caller, async (manager, book) => {
      if (book.length >= MAX_ADDRESSES) throw new ApiError('too_many_addresses');
      const createdAt = new Date(this.clock.now());
      const address = manager.create(AddressEntity, {...fields, userId: caller.id, createdAt});
      await manager.insert(AddressEntity, address);
      if (isDefault || book.length === 0) await makeDefault(manager, address);
      return toAddress(await manager.findOneByOrFail(AddressEntity, {id: address.id}));
    });
  }

  update(caller: Caller, id: string, {isDefault, ...fields}: AddressPatch): Promise<Address> {
    return this.change(caller, async (manager, book) => {
      const address = found(book.find(entry => entry.id === id));
      const heir = book.find(entry => entry !== address);
      await manager.save(Object.assign(address, fields));
      if (isDefault) await makeDefault(manager, address);
      if (isDefault === false && heir) await makeDefault(manager, heir);
      return toAddress(await manager.findOneByOrFail(AddressEntity, {id}));
    });
  }

  remove(caller: Caller, id: string): Promise<void> {
    return this.change(caller, async (manager, book) => {
      const address = found(book.find(entry => entry.id === id));
      const heir = book.find(entry => entry !== address);
      await manager.delete(AddressEntity, id);
      if (address.isDefault && heir) await makeDefault(manager, heir);
    });
  }

  private change<Result>(
    caller: Caller,
    work: (manager: EntityManager, book: AddressEntity[]) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async tx => {
      await lockCaller(tx, caller);
      return work(tx.manager, await addressesOf(tx.manager, caller.id));
    });
  }
}
