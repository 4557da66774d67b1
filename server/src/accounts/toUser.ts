import type {User} from '@patli/domain/api';
import type {UserEntity} from './user.entity.ts';

export const toUser = (user: UserEntity): User => ({
  id: user.id,
  authUid: user.id,
  email: user.email,
  name: user.name,
  phone: user.phone,
  role: user.role,
  language: user.language,
  hasPassword: user.passwordHash !== null,
  createdAt: user.createdAt.toISOString(),
  memberSince: user.memberSince?.toISOString() ?? null,
});
