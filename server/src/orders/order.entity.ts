import type {DeliveryMode, OrderStatus, PaymentMethod} from '@patli/domain';
import type {AddressSnapshot, Tracking} from '@patli/domain/api';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Generated,
  Index,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';
import {CouponEntity} from '../coupons/coupon.entity.ts';
import {BranchEntity} from '../places/branch.entity.ts';
import {SlotEntity} from '../slots/slot.entity.ts';

@Entity('orders')
@Unique('orders_serial', ['serial'])
@Check(
  'orders_status',
  `status IN ('pending', 'confirmed', 'preparing', 'out_for_delivery', 'delivered', 'cancelled',
    'payment_failed')`,
)
@Check('orders_mode', "mode IN ('express', 'scheduled', 'national')")
@Check(
  'orders_payment_method',
  `payment_method IN
    ('card_online', 'cash_on_delivery', 'card_on_delivery', 'voucher_on_delivery')`,
)
@Check(
  'orders_totals',
  `total_cents = subtotal_cents - discount_cents - reward_discount_cents + shipping_cents
    AND least(total_cents, discount_cents, reward_discount_cents, shipping_cents) >= 0`,
)
@Check('orders_discount', '(coupon_id IS NOT NULL) = (discount_cents > 0)')
@Check('orders_scheduled', "(slot_id IS NOT NULL) = (mode = 'scheduled')")
@Check(
  'orders_change',
  `change_for_cents IS NULL
    OR payment_method = 'cash_on_delivery' AND change_for_cents >= total_cents`,
)
@Check('orders_deadline', "(pay_by IS NOT NULL) = (status IN ('pending', 'payment_failed'))")
@Check('orders_delivered', "(delivered_at IS NOT NULL) = (status = 'delivered')")
@Check('orders_owner', "user_id IS NOT NULL OR status IN ('delivered', 'cancelled')")
@Index('orders_once_per_key', ['idempotencyKey', 'userId'], {unique: true})
@Index('orders_by_user', ['userId', 'serial'])
@Index('orders_by_status', ['status', 'serial'])
@Index('orders_by_branch', ['branchId', 'serial'])
@Index('orders_by_promise', ['promisedAt'])
@Index('orders_open_by_promise', ['promisedAt'], {
  where: "status NOT IN ('delivered', 'cancelled')",
})
@Index('orders_by_creation', ['createdAt'])
@Index('orders_by_phone', {synchronize: false})
@Index('orders_by_delivery', ['deliveredAt'], {where: 'delivered_at IS NOT NULL'})
@Index('orders_by_coupon', ['couponId', 'userId'], {where: 'coupon_id IS NOT NULL'})
@Index('orders_by_slot', ['slotId'], {where: 'slot_id IS NOT NULL'})
export class OrderEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** The number behind the folio. */
  @Column('int')
  @Generated('increment')
  serial!: number;

  @Column('uuid', {nullable: true})
  @ForeignKey('users', 'id', {onDelete: 'SET NULL'})
  userId!: string | null;

  @Column('text')
  idempotencyKey!: string;

  @Column('text')
  requestHash!: string;

  @Column('text')
  status!: OrderStatus;

  @Column('jsonb', {nullable: true})
  addressSnapshot!: AddressSnapshot | null;

  @Column('uuid')
  @ForeignKey(() => BranchEntity)
  branchId!: string;

  @Column('text')
  mode!: DeliveryMode;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => SlotEntity)
  slotId!: string | null;

  @Column('bigint')
  subtotalCents!: number;

  @Column('bigint')
  discountCents!: number;

  @Column('bigint')
  rewardDiscountCents!: number;

  @Column('bigint')
  shippingCents!: number;

  @Column('bigint')
  totalCents!: number;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => CouponEntity)
  couponId!: string | null;

  @Column('text', {nullable: true})
  couponCode!: string | null;

  @Column('text')
  paymentMethod!: PaymentMethod;

  @Column('int', {nullable: true})
  changeForCents!: number | null;

  @Column('timestamptz', {nullable: true})
  payBy!: Date | null;

  @Column('timestamptz', {nullable: true})
  promisedAt!: Date | null;

  @Column('timestamptz', {nullable: true})
  deliveredAt!: Date | null;

  @Column('jsonb', {nullable: true})
  tracking!: Tracking | null;

  @Column('text', {nullable: true})
  cancelReason!: string | null;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  updatedAt!: Date;
}
