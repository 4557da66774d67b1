import {DAY_MS} from '@patli/domain';
import type {CouponBody} from '@patli/domain/api';
import {CouponEntity} from '../../../server/src/coupons/coupon.entity.ts';
import type {Shop} from '../shop.ts';

type SeedCoupon = Omit<CouponBody, 'validFrom' | 'validTo'> & {daysLeft: number};

const COUPONS: SeedCoupon[] = [
  {code: 'SAVE10', type: 'percent', value: 10, daysLeft: -30},
  {code: 'SALUD10', type: 'percent', value: 10, maxUsesPerUser: 100, daysLeft: 60},
  {code: 'MENOS50', type: 'fixed', value: 50_00, minSubtotalCents: 400_00, daysLeft: 60},
];

const VALID_FOR_MS = 90 * DAY_MS;
const ALLOWED_DRIFT_MS = 7 * DAY_MS;

/** Moves each coupon's dates along with the clock, so that it stays valid or stays expired. */
export const renewCoupons = async ({tables, now, send}: Shop): Promise<void> => {
  for (const {daysLeft, ...terms} of COUPONS) {
    const end = now + daysLeft * DAY_MS;
    const dates = {validFrom: new Date(end - VALID_FOR_MS), validTo: new Date(end)};
    const saved = await tables.findOneBy(CouponEntity, {code: terms.code});
    if (!saved) await send('POST', '/admin/coupons', {...terms, ...dates});
    else if (Math.abs(saved.validTo.getTime() - end) > ALLOWED_DRIFT_MS) {
      await send('PATCH', `/admin/coupons/${saved.id}`, dates);
    }
  }
};
