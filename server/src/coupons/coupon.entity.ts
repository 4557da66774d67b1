import type {CouponType} from '@patli/domain';
import {Check, Column, Entity, PrimaryGeneratedColumn, Unique} from 'typeorm';
import {Violations} from '../database/violations.ts';

/** Its uses are the orders that carry it and are not cancelled. */
@Entity('coupons')
@Unique('coupons_code', ['code'])
@Check('coupons_code_format', "code ~ '^[A-Z0-9_-]{4,16}$'")
@Check('coupons_type', "type IN ('percent', 'fixed')")
@Check('coupons_amounts', 'value > 0 AND min_subtotal_cents >= 0 AND max_uses_per_user > 0')
@Check('coupons_dates', 'valid_from <= valid_to')
@Violations({
  coupons_code: {
    status: 409,
    code: 'coupon_code_taken',
    field: 'code',
    message: 'Another coupon has this code',
  },
  coupons_dates: {
    status: 422,
    code: 'dates_reversed',
    field: 'validTo',
    message: 'The coupon ends before it starts',
  },
})
export class CouponEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  code!: string;

  @Column('text')
  type!: CouponType;

  @Column('int')
  value!: number;

  @Column('int', {default: 0})
  minSubtotalCents!: number;

  @Column('timestamptz')
  validFrom!: Date;

  @Column('timestamptz')
  validTo!: Date;

  @Column('int', {default: 1})
  maxUsesPerUser!: number;

  @Column('boolean', {default: true})
  active!: boolean;
}
