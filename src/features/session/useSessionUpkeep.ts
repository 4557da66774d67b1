import type {User} from '@patli/domain/api';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {api} from '../api/http/client';
import {useIsOnline} from '../api/http/connection';
import {queryClient} from '../api/http/queryClient';
import {keepSavingQueries} from '../api/http/savedQueries';
import {useLanguage} from '../localisation/language';
import {store, useAppSelector} from '../redux/store';
import {selectAccountId, selectUser, userUpdated} from './sessionSlice';
import {useUser} from './useUser';

const refreshUser = async (): Promise<User> => {
  const before = selectUser(store.getState());
  const user = await api.get<User>('/me');
  // An edit made on this phone meanwhile is newer than the reply.
  if (selectUser(store.getState()) === before) store.dispatch(userUpdated(user));
  return user;
};

/** Replies depend on who asks, so each is fetched again when the shopper or their prices change. */
const useRefetchForShopper = (user: User | null): void => {
  const shopper = user && `${user.id}:${user.memberSince}`;
  const previous = useRef(shopper);
  useEffect(() => {
    if (previous.current === shopper) return;
    previous.current = shopper;
    void queryClient.cancelQueries({type: 'active'}).then(() => queryClient.invalidateQueries());
  }, [shopper]);
};

/** The server words notifications and e-mails in the account's language. */
const useLanguageSync = (user: User | null): void => {
  const language = useLanguage();
  const isDue = useIsOnline() && user !== null && user.language !== language;
  const {mutate} = useMutation({
    scope: {id: 'language'},
    mutationFn: (body: Pick<User, 'language'>) => api.patch<User>('/me', body),
    onSuccess: (_, body) => store.dispatch(userUpdated(body)),
  });
  useEffect(() => {
    if (isDue) mutate({language});
  }, [isDue, language, mutate]);
};

export const useSessionUpkeep = (): void => {
  const user = useUser();
  const accountId = useAppSelector(selectAccountId);
  useEffect(() => keepSavingQueries(accountId), [accountId]);
  useQuery({queryKey: ['me'], queryFn: refreshUser, enabled: user !== null});
  useRefetchForShopper(user);
  useLanguageSync(user);
};
