import type {Queryable} from '../database/database.service.ts';
import {ApiError} from '../http/index.ts';
import {BranchEntity} from './branch.entity.ts';

/** The branch that a request's `branchId` names. */
export const namedBranch = async (
  {manager}: Queryable,
  id?: string | null,
): Promise<BranchEntity> => {
  const branch = id && (await manager.findOneBy(BranchEntity, {id}));
  if (branch) return branch;
  throw new ApiError({
    status: 422,
    code: 'unknown_branch',
    field: 'branchId',
    message: 'Choose one of the branches',
  });
};
