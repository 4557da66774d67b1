import type {EntityManager} from 'typeorm';
import {IdentityEntity} from '../identity/identity.entity.ts';
import {hashSecret} from '../passwords/secretHash.ts';
import {SessionEntity} from '../sessions/session.entity.ts';
import {UserEntity} from './user.entity.ts';

/**
 * Creates an operator, or makes one of an existing account. Whoever could open that account before
 * does not gain the role: only the new password opens it.
 */
export const saveOperator = async (
  manager: EntityManager,
  {email, password, name}: {email: string; password: string; name?: string},
  now: number,
): Promise<void> => {
  const passwordHash = await hashSecret(password);
  await manager.transaction(async tx => {
    const user =
      (await tx.findOneBy(UserEntity, {email})) ??
      tx.create(UserEntity, {email, createdAt: new Date(now)});
    await tx.save(
      tx.merge(UserEntity, user, {role: 'operator', emailProven: true, passwordHash, name}),
    );
    await tx.delete(IdentityEntity, {userId: user.id});
    await tx.delete(SessionEntity, {userId: user.id});
  });
};

/** Makes an operator a customer again and signs them out. False when there is no such operator. */
export const removeOperator = (manager: EntityManager, email: string): Promise<boolean> =>
  manager.transaction(async tx => {
    const user = await tx.findOneBy(UserEntity, {email, role: 'operator'});
    if (!user) return false;
    await tx.update(UserEntity, user.id, {role: 'customer'});
    await tx.delete(SessionEntity, {userId: user.id});
    return true;
  });
