import {CartLineEntity} from '../cart/cartLine.entity.ts';
import {CouponEntity} from '../coupons/coupon.entity.ts';
import {RewardProgressEntity} from '../membership/rewardProgress.entity.ts';
import {ChargeEntity} from '../payments/charge.entity.ts';
import {SlotEntity} from '../slots/slot.entity.ts';
import {SlotHoldEntity} from '../slots/slotHold.entity.ts';
import {OrderEntity} from './order.entity.ts';
import {OrderLineEntity} from './orderLine.entity.ts';
import {OrderStepEntity} from './orderStep.entity.ts';

export const SALES_ENTITIES = [
  CartLineEntity,
  ChargeEntity,
  CouponEntity,
  OrderEntity,
  OrderLineEntity,
  OrderStepEntity,
  RewardProgressEntity,
  SlotEntity,
  SlotHoldEntity,
];
