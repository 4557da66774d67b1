import {Entity, PrimaryColumn} from 'typeorm';

/** A deleted account's token that Apple has not yet confirmed as revoked. */
@Entity('apple_revocations')
export class AppleRevocationEntity {
  @PrimaryColumn('text')
  refreshToken!: string;
}
