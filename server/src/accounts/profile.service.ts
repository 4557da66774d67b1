import {Injectable} from '@nestjs/common';
import type {ProfileBody, User} from '@patli/domain/api';
import {Database} from '../database/database.service.ts';
import {ApiError, type Caller, found} from '../http/index.ts';
import {SessionsService} from '../sessions/sessions.service.ts';
import {AccountEvents} from './accountEvents.service.ts';
import {lockCaller} from './lockUser.ts';
import {toUser} from './toUser.ts';
import {UserEntity} from './user.entity.ts';

@Injectable()
export class ProfileService {
  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsService,
    private readonly events: AccountEvents,
  ) {}

  async read({id}: Caller): Promise<User> {
    return toUser(found(await this.database.manager.findOneBy(UserEntity, {id})));
  }

  update(caller: Caller, changes: ProfileBody): Promise<User> {
    return this.database.transaction(async tx =>
      toUser(await tx.manager.save(Object.assign(await lockCaller(tx, caller), changes))),
    );
  }

  /** The lock makes an order that is being placed either count as open, or find no user. */
  async deleteAccount(caller: Caller): Promise<void> {
    // An operator's account belongs to the shop, and the operator command takes the role away.
    if (caller.role === 'operator') throw new ApiError('forbidden');
    await this.database.transaction(async tx => {
      const {id} = await lockCaller(tx, caller);
      await this.events.deleting(tx, id);
      await this.sessions.end(tx, {userId: id});
      await tx.manager.delete(UserEntity, id);
    });
  }
}
