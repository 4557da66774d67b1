import {Injectable} from '@nestjs/common';
import type {AuditEntry, AuditQuery, Page} from '@patli/domain/api';
import {Clock} from '../clock.ts';
import {adminList, type AdminListOptions} from '../database/adminList.ts';
import {Database, type Transaction} from '../database/database.service.ts';
import type {Caller} from '../http/index.ts';
import {AuditEntryEntity} from './auditEntry.entity.ts';
import {changedFields} from './changedFields.ts';

type Change = {
  subject: string;
  subjectId?: string;
  /** `update` when there is a `before`, otherwise `create`. */
  action?: string;
  before?: object;
  after: object;
};

const LIST: AdminListOptions = {
  sortable: {at: 'entry.position', subject: 'entry.subject', operatorEmail: 'entry.operatorEmail'},
  defaultSort: ['at', 'desc'],
  searchable: ['entry.operatorEmail'],
};

const toEntry = ({position, at, changes, ...entry}: AuditEntryEntity): AuditEntry => ({
  ...entry,
  at: at.toISOString(),
  changes: changes as AuditEntry['changes'],
});

@Injectable()
export class AuditService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Records the fields of `after` that differ from `before`. An edit that changed none is left out. */
  async record(tx: Transaction, operator: Caller, change: Change): Promise<void> {
    const {subject, subjectId, before, after, action = before ? 'update' : 'create'} = change;
    const changes = changedFields(before ?? {}, after);
    if (before && Object.keys(changes).length === 0) return;
    await tx.manager.insert(AuditEntryEntity, {
      at: new Date(this.clock.now()),
      operatorId: operator.id,
      operatorEmail: operator.email,
      subject,
      subjectId,
      action,
      changes,
    });
  }

  list(query: AuditQuery): Promise<Page<AuditEntry>> {
    const builder = this.database.manager.createQueryBuilder(AuditEntryEntity, 'entry');
    if (query.subject) builder.andWhere({subject: query.subject});
    if (query.subjectId) builder.andWhere({subjectId: query.subjectId});
    return adminList(builder, query, LIST, toEntry);
  }
}
