import type {AdminBranch} from '@patli/domain/api';
import {useBranches} from '../api/queries';

const BRANCH_KEY = 'patli.backOffice.branch';

export const rememberBranch = (id = ''): void => localStorage.setItem(BRANCH_KEY, id);

/** A counter's computer serves one branch, so pages open on the one last chosen there. */
export const useUsualBranch = (
  otherwise: (branch: AdminBranch) => boolean = () => false,
): string | undefined => {
  const branches = useBranches();
  const usualId = localStorage.getItem(BRANCH_KEY);
  return (branches.find(({id}) => id === usualId) ?? branches.find(otherwise))?.id;
};
