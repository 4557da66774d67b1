import {Injectable} from '@nestjs/common';
import type {
  AdminBranch,
  AdminBranchQuery,
  BranchInput,
  BranchPatch,
  Page,
} from '@patli/domain/api';
import {AuditService} from '../audit/audit.service.ts';
import {adminList, type AdminListOptions} from '../database/adminList.ts';
import {Database} from '../database/database.service.ts';
import {type Caller, found} from '../http/index.ts';
import {BranchEntity} from './branch.entity.ts';

const subject = 'branches';

const LIST: AdminListOptions = {
  sortable: {
    name: 'unaccent(branch.name)',
    address: 'branch.address',
    slotCapacity: 'branch.slotCapacity',
    active: 'branch.active',
  },
  defaultSort: ['name', 'asc'],
  searchable: ['branch.name', 'branch.address'],
};

@Injectable()
export class AdminBranchesService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
  ) {}

  list(query: AdminBranchQuery): Promise<Page<AdminBranch>> {
    const builder = this.database.manager.createQueryBuilder(BranchEntity, 'branch');
    if (query.active !== undefined) builder.andWhere({active: query.active});
    return adminList(builder, query, LIST, branch => branch);
  }

  async get(id: string): Promise<AdminBranch> {
    return found(await this.database.manager.findOneBy(BranchEntity, {id}));
  }

  create(operator: Caller, input: BranchInput): Promise<AdminBranch> {
    return this.database.transaction(async tx => {
      const branch = await tx.manager.save(tx.manager.create(BranchEntity, input));
      await this.audit.record(tx, operator, {subject, subjectId: branch.id, after: branch});
      return branch;
    });
  }

  update(operator: Caller, id: string, patch: BranchPatch): Promise<AdminBranch> {
    return this.database.transaction(async tx => {
      const before = found(
        await tx.manager.findOne(BranchEntity, {where: {id}, lock: {mode: 'for_no_key_update'}}),
      );
      const after = await tx.manager.save(BranchEntity, {...before, ...patch});
      await this.audit.record(tx, operator, {subject, subjectId: id, before, after});
      return after;
    });
  }
}
