import {Controller, Get, Query} from '@nestjs/common';
import {
  type AuditEntry,
  auditEntrySchema,
  type AuditQuery,
  auditQuerySchema,
  type Page,
  pageSchema,
} from '@patli/domain/api';
import {Endpoint} from '../http/index.ts';
import {AuditService} from './audit.service.ts';

@Controller('admin/audit')
export class AuditController {
  constructor(private readonly audit: AuditService) {}

  @Get()
  @Endpoint('operator', pageSchema(auditEntrySchema))
  list(@Query({schema: auditQuerySchema}) query: AuditQuery): Promise<Page<AuditEntry>> {
    return this.audit.list(query);
  }
}
