import {Injectable} from '@nestjs/common';
import type {Coupon, CouponBody, CouponPatch, CouponsQuery, Page} from '@patli/domain/api';
import {AuditService} from '../audit/audit.service.ts';
import {adminList, type AdminListOptions} from '../database/adminList.ts';
import {Database, type Queryable, statement} from '../database/database.service.ts';
import {type Caller, found} from '../http/index.ts';
import {toIso} from '../toIso.ts';
import {CouponEntity} from './coupon.entity.ts';
import {couponOrdersSql} from './couponSql.ts';

const SUBJECT = 'coupons';

const SORTABLE = [
  'code',
  'type',
  'value',
  'minSubtotalCents',
  'validFrom',
  'validTo',
  'maxUsesPerUser',
  'active',
];

const LIST: AdminListOptions = {
  sortable: Object.fromEntries(SORTABLE.map(field => [field, `coupon.${field}`])),
  defaultSort: ['validTo', 'desc'],
  searchable: ['coupon.code'],
};

const READ = statement<CouponEntity & Pick<Coupon, 'uses' | 'discountedCents'>>(`
  SELECT c.id, code, type, value, min_subtotal_cents AS "minSubtotalCents",
    valid_from AS "validFrom", valid_to AS "validTo", max_uses_per_user AS "maxUsesPerUser",
    active, used.*
  FROM coupons c, LATERAL (
    SELECT count(*) AS uses, coalesce(sum(discount_cents), 0)::bigint AS "discountedCents"
    ${couponOrdersSql('c.id')}
  ) used
  WHERE c.id = ANY ($1) ORDER BY array_position($1, c.id)`);

const readCoupons = async (db: Queryable, ids: string[]): Promise<Coupon[]> =>
  (await db.query(READ, [ids])).map(row => ({
    ...row,
    validFrom: toIso(row.validFrom),
    validTo: toIso(row.validTo),
  }));

@Injectable()
export class CouponsService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
  ) {}

  async list(query: CouponsQuery): Promise<Page<Coupon>> {
    const builder = this.database.manager.createQueryBuilder(CouponEntity, 'coupon');
    if (query.active !== undefined) builder.where({active: query.active});
    const page = await adminList(builder, query, LIST, coupon => coupon.id);
    return {...page, items: await readCoupons(this.database, page.items)};
  }

  async get(id: string, db: Queryable = this.database): Promise<Coupon> {
    return found((await readCoupons(db, [id]))[0]);
  }

  create(operator: Caller, body: CouponBody): Promise<Coupon> {
    return this.database.transaction(async tx => {
      const {id} = await tx.manager.save(tx.manager.create(CouponEntity, body));
      await this.audit.record(tx, operator, {subject: SUBJECT, subjectId: id, after: body});
      return this.get(id, tx);
    });
  }

  update(operator: Caller, id: string, patch: CouponPatch): Promise<Coupon> {
    return this.database.transaction(async tx => {
      const before = await this.get(id, tx);
      await tx.manager.save(tx.manager.create(CouponEntity, {...patch, id}));
      const coupon = await this.get(id, tx);
      const {uses, discountedCents, ...after} = coupon;
      await this.audit.record(tx, operator, {subject: SUBJECT, subjectId: id, before, after});
      return coupon;
    });
  }
}
