import {AddressEntity} from '../addresses/address.entity.ts';
import {AuditEntryEntity} from '../audit/auditEntry.entity.ts';
import {AppleRevocationEntity} from '../identity/appleRevocation.entity.ts';
import {IdentityEntity} from '../identity/identity.entity.ts';
import {ResetCodeEntity} from '../passwords/resetCode.entity.ts';
import {PushTokenEntity} from '../sessions/pushToken.entity.ts';
import {SessionEntity} from '../sessions/session.entity.ts';
import {ShopDetailsEntity} from '../settings/shopDetails.entity.ts';
import {UserEntity} from './user.entity.ts';

export const ACCOUNT_ENTITIES = [
  AddressEntity,
  AppleRevocationEntity,
  AuditEntryEntity,
  IdentityEntity,
  PushTokenEntity,
  ResetCodeEntity,
  SessionEntity,
  ShopDetailsEntity,
  UserEntity,
];
