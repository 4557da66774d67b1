import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique} from 'typeorm';
import {OrderEntity} from '../orders/order.entity.ts';

type ChargeState = 'processing' | 'refused' | 'captured' | 'refunding' | 'refunded';

/** One attempt to take an order's total from a card. Only a refusal makes room for another. */
@Entity('charges')
@Unique('charges_once_per_key', ['orderId', 'idempotencyKey'])
@Check('charges_state', "state IN ('processing', 'refused', 'captured', 'refunding', 'refunded')")
@Check('charges_token', "(card_token IS NOT NULL) = (state = 'processing')")
@Check('charges_reference', "(reference IS NULL) = (state IN ('processing', 'refused'))")
@Index('charges_one_live', ['orderId'], {unique: true, where: "state <> 'refused'"})
@Index('charges_refunding', ['refundFailures'], {where: "state = 'refunding'"})
export class ChargeEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => OrderEntity)
  orderId!: string;

  @Column('text')
  idempotencyKey!: string;

  @Column('text')
  requestHash!: string;

  @Column('text')
  state!: ChargeState;

  /** The processor's token, kept only while the request may have to be sent again. */
  @Column('text', {nullable: true})
  cardToken!: string | null;

  @Column('text', {nullable: true})
  reference!: string | null;

  @Column('int', {default: 0})
  refundFailures!: number;

  @Column('timestamptz')
  createdAt!: Date;
}
