import {Body, Controller, Get, Patch, Post, Query} from '@nestjs/common';
import {
  type AdminBranch,
  type AdminBranchQuery,
  adminBranchQuerySchema,
  adminBranchSchema,
  type BranchInput,
  branchInputSchema,
  type BranchPatch,
  branchPatchSchema,
  type Page,
  pageSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {AdminBranchesService} from './adminBranches.service.ts';

@Controller('admin/branches')
export class AdminBranchesController {
  constructor(private readonly branches: AdminBranchesService) {}

  @Get()
  @Endpoint('operator', pageSchema(adminBranchSchema))
  list(
    @Query({schema: adminBranchQuerySchema}) query: AdminBranchQuery,
  ): Promise<Page<AdminBranch>> {
    return this.branches.list(query);
  }

  @Get(':id')
  @Endpoint('operator', adminBranchSchema)
  get(@IdParam() id: string): Promise<AdminBranch> {
    return this.branches.get(id);
  }

  @Post()
  @Endpoint('operator', adminBranchSchema, 201)
  create(
    @CurrentCaller() operator: Caller,
    @Body({schema: branchInputSchema}) input: BranchInput,
  ): Promise<AdminBranch> {
    return this.branches.create(operator, input);
  }

  @Patch(':id')
  @Endpoint('operator', adminBranchSchema)
  update(
    @CurrentCaller() operator: Caller,
    @IdParam() id: string,
    @Body({schema: branchPatchSchema}) patch: BranchPatch,
  ): Promise<AdminBranch> {
    return this.branches.update(operator, id, patch);
  }
}
