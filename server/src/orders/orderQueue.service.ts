import {Injectable} from '@nestjs/common';
import {isOpenStatus, normaliseEmail, normalisePhone, parseFolio} from '@patli/domain';
import type {AdminOrder, AdminOrdersQuery, Page} from '@patli/domain/api';
import {Clock} from '../clock.ts';
import {adminList, type AdminListOptions} from '../database/adminList.ts';
import {Database} from '../database/database.service.ts';
import {STUCK_REFUNDS_SQL} from '../payments/stuckRefunds.ts';
import {OrderEntity} from './order.entity.ts';
import {readOrders} from './orderRecord.ts';
import {toAdminOrder} from './orderViews.ts';
import {IS_OPEN_SQL, isLateSql} from './statusSql.ts';

const sortable = {
  promisedAt: 'o.promisedAt',
  createdAt: 'o.serial',
  folio: 'o.serial',
  status: 'o.status',
  totalCents: 'o.totalCents',
};
const BY_PROMISE: AdminListOptions = {sortable, defaultSort: ['promisedAt', 'asc']};
const NEWEST_FIRST: AdminListOptions = {sortable, defaultSort: ['createdAt', 'desc']};

const EQUALITY_FILTERS = ['status', 'branchId', 'couponId', 'slotId', 'mode'] as const;

const FLAG_FILTERS = [
  ['open', IS_OPEN_SQL],
  ['late', isLateSql(':now')],
  ['stuckRefund', `o.id IN (${STUCK_REFUNDS_SQL})`],
] as const;

const SEARCH_SQL = `(o.serial = :serial OR o.address_snapshot ->> 'phone' = :phone
  OR o.user_id = ANY (ARRAY(SELECT id FROM users WHERE phone = :phone OR email = :email)))`;

@Injectable()
export class OrderQueueService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Unless told otherwise, open orders come by promised time and any others newest first. */
  async list(query: AdminOrdersQuery): Promise<Page<AdminOrder>> {
    const now = this.clock.now();
    const builder = this.database.manager.createQueryBuilder(OrderEntity, 'o').select('o.id');
    for (const field of EQUALITY_FILTERS) {
      if (query[field]) builder.andWhere({[field]: query[field]});
    }
    for (const [flag, sql] of FLAG_FILTERS) {
      if (query[flag] === undefined) continue;
      builder.andWhere(query[flag] ? sql : `(${sql}) IS NOT TRUE`, {now: new Date(now)});
    }
    const {q, open, late, status} = query;
    if (q) {
      builder.andWhere(SEARCH_SQL, {
        serial: parseFolio(q),
        phone: normalisePhone(q),
        email: normaliseEmail(q),
      });
    }

    const isQueue = open || late || (status && isOpenStatus(status));
    const page = await adminList(builder, query, isQueue ? BY_PROMISE : NEWEST_FIRST, ({id}) => id);
    const orders = await readOrders(this.database, page.items);
    return {...page, items: orders.map(order => toAdminOrder(order, now))};
  }
}
