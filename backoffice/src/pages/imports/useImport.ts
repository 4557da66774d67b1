import type {ImportKind, ImportProgress, ImportResult} from '@patli/domain/api';
import {useMutation, type UseMutationResult, useQuery} from '@tanstack/react-query';
import {request, upload} from '../../api/http';

type Attempt = {file: File; dryRun: boolean; branchId?: string};

type Import = {
  run: UseMutationResult<ImportResult, Error, Attempt & {runId?: string}>;
  progress: ImportProgress;
  start: (attempt: Attempt) => void;
};

const POLL_MS = 400;
const NOT_STARTED: ImportProgress = {phase: 'waiting', done: 0, total: 0};

export const useImport = (kind: ImportKind): Import => {
  const run: Import['run'] = useMutation({
    mutationFn: ({file, ...options}) =>
      upload<ImportResult>(`/admin/imports/${kind}`, file, options),
  });
  const runId = run.variables?.runId;
  const {data: progress} = useQuery({
    queryKey: ['import-runs', runId],
    queryFn: () => request<ImportProgress>('GET', `/admin/import-runs/${runId}`),
    enabled: run.isPending && runId !== undefined,
    refetchInterval: POLL_MS,
    // The server knows of a run only once its file has arrived.
    initialData: NOT_STARTED,
    staleTime: Infinity,
  });
  // Over plain HTTP browsers make no UUIDs, and the import runs without reporting its progress.
  return {run, progress, start: attempt => run.mutate({...attempt, runId: crypto.randomUUID?.()})};
};
