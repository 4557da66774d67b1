import {Injectable} from '@nestjs/common';
import type {AdminZone, AdminZoneQuery, Page, ZoneInput, ZonePatch} from '@patli/domain/api';
import {AuditService} from '../audit/audit.service.ts';
import {deletionOf} from '../audit/deletionOf.ts';
import {adminList, type AdminListOptions} from '../database/adminList.ts';
import {Database, type Transaction} from '../database/database.service.ts';
import {type Caller, found} from '../http/index.ts';
import {namedBranch} from './namedBranch.ts';
import {ZoneEntity} from './zone.entity.ts';

const subject = 'zones';

const LIST: AdminListOptions = {
  sortable: {postcode: 'zone.postcode', zoneType: 'zone.zoneType', branchName: 'branch.name'},
  defaultSort: ['postcode', 'asc'],
  searchable: ['zone.postcode', 'branch.name'],
};

const toItem = ({branch, ...zone}: ZoneEntity): AdminZone => ({
  ...zone,
  branchName: branch?.name ?? null,
});

const lockZone = async (tx: Transaction, id: string): Promise<ZoneEntity> =>
  found(await tx.manager.findOne(ZoneEntity, {where: {id}, lock: {mode: 'pessimistic_write'}}));

@Injectable()
export class AdminZonesService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
  ) {}

  list(query: AdminZoneQuery): Promise<Page<AdminZone>> {
    const builder = this.withBranches();
    if (query.zoneType) builder.andWhere({zoneType: query.zoneType});
    if (query.branchId) builder.andWhere({branchId: query.branchId});
    return adminList(builder, query, LIST, toItem);
  }

  async get(id: string): Promise<AdminZone> {
    return toItem(found(await this.withBranches().where({id}).getOne()));
  }

  create(operator: Caller, input: ZoneInput): Promise<AdminZone> {
    return this.database.transaction(tx => this.save(tx, operator, input));
  }

  update(operator: Caller, id: string, patch: ZonePatch): Promise<AdminZone> {
    return this.database.transaction(async tx => {
      const before = await lockZone(tx, id);
      return this.save(tx, operator, {...before, ...patch}, before);
    });
  }

  remove(operator: Caller, id: string): Promise<void> {
    return this.database.transaction(async tx => {
      const before = await lockZone(tx, id);
      await tx.manager.delete(ZoneEntity, {id});
      await this.audit.record(tx, operator, {subject, subjectId: id, ...deletionOf(before)});
    });
  }

  private withBranches() {
    return this.database.manager
      .createQueryBuilder(ZoneEntity, 'zone')
      .leftJoinAndSelect('zone.branch', 'branch');
  }

  private async save(
    tx: Transaction,
    operator: Caller,
    zone: ZoneInput,
    before?: ZoneEntity,
  ): Promise<AdminZone> {
    const branch = zone.zoneType === 'express' ? await namedBranch(tx, zone.branchId) : null;
    const after = await tx.manager.save(ZoneEntity, {...zone, branchId: branch?.id ?? null});
    await this.audit.record(tx, operator, {subject, subjectId: after.id, before, after});
    return toItem({...after, branch});
  }
}
