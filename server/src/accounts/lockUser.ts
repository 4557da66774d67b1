import type {Transaction} from '../database/database.service.ts';
import {ApiError, type Caller} from '../http/index.ts';
import {UserEntity} from './user.entity.ts';

/** Makes changes to one account take turns. It also holds back new rows that refer to the user. */
export const lockUser = (
  {manager}: Transaction,
  where: {id: string} | {email: string},
): Promise<UserEntity | null> =>
  manager.findOne(UserEntity, {where, lock: {mode: 'pessimistic_write'}});

export const lockCaller = async (tx: Transaction, {id}: Caller): Promise<UserEntity> => {
  const user = await lockUser(tx, {id});
  if (!user) throw new ApiError('no_session');
  return user;
};
