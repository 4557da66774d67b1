import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useNotify} from 'react-admin';
import {errorKey} from '../../api/apiError';
import {request} from '../../api/http';
import {reload} from '../../api/queries';

/** Posts to a path under /admin/orders, and stays pending until the page shows the outcome. */
export const useOrderAction = <Body extends object, Reply = unknown>(
  path: string,
): UseMutationResult<Reply, Error, Body> => {
  const notify = useNotify();
  return useMutation({
    mutationFn: body => request<Reply>('POST', `/admin/orders/${path}`, {body}),
    onError: error => notify(errorKey(error), {type: 'error'}),
    onSettled: () => reload('orders'),
  });
};
