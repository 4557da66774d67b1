import {
  Controller,
  createParamDecorator,
  Get,
  Param,
  type PipeTransform,
  Post,
  Query,
  StreamableFile,
} from '@nestjs/common';
import {ApiParam} from '@nestjs/swagger';
import {
  type ExportQuery,
  exportQuerySchema,
  IMPORT_KINDS,
  type ImportKind,
  type ImportOptions,
  importOptionsSchema,
  type ImportProgress,
  importProgressSchema,
  type ImportResult,
  importResultSchema,
  MAX_IMPORT_BYTES,
  SHEET_KINDS,
  type SheetKind,
  type TemplateQuery,
  templateQuerySchema,
} from '@patli/domain/api';
import type {FastifyRequest} from 'fastify';
import {Clock} from '../clock.ts';
import {type Caller, CurrentCaller, Endpoint, found, IdParam} from '../http/index.ts';
import {Upload, UploadedBytes} from '../http/upload.decorator.ts';
import {ImportsService} from './imports.service.ts';
import {SheetWorkers} from './sheetWorkers.service.ts';

const MEDIA_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

const FormFields = createParamDecorator(
  (_data, context) => context.getArgByIndex<FastifyRequest>(0).body ?? {},
);

const oneOf = (kinds: readonly string[]): PipeTransform => ({
  transform: given => found(kinds.find(kind => kind === given)),
});

const download = (bytes: Uint8Array, name: string, {format}: TemplateQuery): StreamableFile =>
  new StreamableFile(bytes, {
    type: MEDIA_TYPES[format],
    disposition: `attachment; filename="patli-${name}.${format}"`,
  });

@Controller('admin')
export class ImportsController {
  constructor(
    private readonly imports: ImportsService,
    private readonly workers: SheetWorkers,
    private readonly clock: Clock,
  ) {}

  @Post('imports/:kind')
  @Endpoint('operator', importResultSchema)
  @ApiParam({name: 'kind', enum: IMPORT_KINDS})
  @Upload(MAX_IMPORT_BYTES)
  load(
    @CurrentCaller() operator: Caller,
    @Param('kind', oneOf(IMPORT_KINDS)) kind: ImportKind,
    @UploadedBytes() bytes: Buffer,
    @Query({schema: importOptionsSchema}) query: ImportOptions,
    @FormFields({schema: importOptionsSchema}) form: ImportOptions,
  ): Promise<ImportResult> {
    return this.imports.load(operator, kind, bytes, {
      ...form,
      ...query,
      dryRun: query.dryRun || form.dryRun,
    });
  }

  @Get('import-runs/:id')
  @Endpoint('operator', importProgressSchema)
  progress(@IdParam() id: string): Promise<ImportProgress> {
    return this.imports.progress(id);
  }

  @Get('templates/:kind')
  @Endpoint('operator', MEDIA_TYPES.xlsx)
  @ApiParam({name: 'kind', enum: SHEET_KINDS})
  async template(
    @Param('kind', oneOf(SHEET_KINDS)) kind: SheetKind,
    @Query({schema: templateQuerySchema}) query: TemplateQuery,
  ): Promise<StreamableFile> {
    return download(
      await this.workers.run({type: 'template', kind, query}),
      `${kind}-template`,
      query,
    );
  }

  @Get('exports/:kind')
  @Endpoint('operator', MEDIA_TYPES.xlsx)
  @ApiParam({name: 'kind', enum: SHEET_KINDS})
  async export(
    @Param('kind', oneOf(SHEET_KINDS)) kind: SheetKind,
    @Query({schema: exportQuerySchema}) query: ExportQuery,
  ): Promise<StreamableFile> {
    return download(
      await this.workers.run({type: 'export', kind, query, now: this.clock.now()}),
      kind,
      query,
    );
  }
}
