import {Injectable} from '@nestjs/common';
import {dateInZone, instantInZone, PAYMENT_METHODS, shiftDate} from '@patli/domain';
import type {Today, TodayQuery} from '@patli/domain/api';
import {Clock} from '../clock.ts';
import {Database} from '../database/database.service.ts';
import {toIso} from '../toIso.ts';
import {
  DELIVERIES,
  LOW_STOCK,
  OPEN_ORDERS,
  SALES,
  type SalesGroup,
  STUCK_REFUNDS,
} from './todaySql.ts';

const sum = <Field extends string>(rows: Record<Field, number>[], field: Field): number =>
  rows.reduce((total, row) => total + row[field], 0);

const salesOf = (groups: SalesGroup[]): Pick<Today, 'orders' | 'salesCents'> => ({
  orders: sum(groups, 'orders'),
  salesCents: sum(groups, 'salesCents'),
});

@Injectable()
export class TodayService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async report({branchId, date: askedDate}: TodayQuery): Promise<Today> {
    const {query} = this.database;
    const now = this.clock.now();
    const date = askedDate ?? dateInZone(now);
    const day = [date, shiftDate(date, 1)].map(bound => toIso(instantInZone(bound, '00:00')));
    const [sales, [deliveries], open, [refunds], lowStock] = await Promise.all([
      query(SALES, [branchId, ...day]),
      query(DELIVERIES, [branchId, ...day]),
      query(OPEN_ORDERS, [branchId, toIso(now)]),
      query(STUCK_REFUNDS, [branchId]),
      query(LOW_STOCK, [branchId]),
    ]);
    return {
      date,
      ...salesOf(sales),
      cancelled: sum(sales, 'cancelled'),
      byHour: Array.from({length: 24}, (_, hour) => ({
        hour,
        ...salesOf(sales.filter(group => group.hour === hour)),
      })),
      byPaymentMethod: PAYMENT_METHODS.map(paymentMethod => ({
        paymentMethod,
        ...salesOf(sales.filter(group => group.paymentMethod === paymentMethod)),
      })),
      ...deliveries!,
      open: Object.fromEntries(open.map(({status, orders}) => [status, orders])),
      late: sum(open, 'late'),
      ...refunds!,
      lowStock,
    };
  }
}
