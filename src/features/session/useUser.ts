import type {User} from '@patli/domain/api';
import {useAppSelector} from '../redux/store';
import {selectUser} from './sessionSlice';

/** Null for a guest, and once the session has expired. */
export const useUser = (): User | null => useAppSelector(selectUser);

export const useIsSignedIn = (): boolean => useAppSelector(state => selectUser(state) !== null);

export const useIsMember = (): boolean =>
  useAppSelector(state => Boolean(selectUser(state)?.memberSince));
