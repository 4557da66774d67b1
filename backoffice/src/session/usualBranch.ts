import type {AdminBranch} from '@patli/domain/api';
import {useStore} from 'react-admin';
import {useBranches} from '../api/queries';

const BRANCH_KEY = 'patli.backOffice.branch';

/** The id of the branch last chosen. react-admin's store is in memory, so localStorage persists it. */
export const useStoredBranchId = (): [string | null, (id?: string) => void] => {
  const [branchId, setBranchId] = useStore(BRANCH_KEY, localStorage.getItem(BRANCH_KEY));
  const storeBranchId = (id = ''): void => {
    localStorage.setItem(BRANCH_KEY, id);
    setBranchId(id);
  };
  return [branchId, storeBranchId];
};

/** A counter's computer serves one branch, so pages open on the one last chosen there. */
export const useUsualBranch = (
  isFallback: (branch: AdminBranch) => boolean = () => false,
): string | undefined => {
  const branches = useBranches();
  const [storedId] = useStoredBranchId();
  return (branches.find(({id}) => id === storedId) ?? branches.find(isFallback))?.id;
};
