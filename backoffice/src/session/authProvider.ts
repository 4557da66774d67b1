import type {LoginBody, Session} from '@patli/domain/api';
import type {AuthProvider} from 'react-admin';
import {ApiError} from '../api/apiError';
import {request} from '../api/http';
import {forgetToken, readToken, saveToken, setExpired} from './sessionStore';

const signOut = async (): Promise<void> => {
  // This computer forgets the session even when the server cannot be told.
  if (readToken()) request('POST', '/auth/logout').catch(() => {});
  forgetToken();
};

export const signIn = async (body: LoginBody): Promise<void> => {
  const {token, user} = await request<Session>('POST', '/auth/login', {body});
  saveToken(token);
  if (user.role !== 'operator') {
    await signOut();
    throw new ApiError({code: 'forbidden'});
  }
  setExpired(false);
};

export const authProvider: AuthProvider = {
  login: signIn,
  logout: signOut,
  checkAuth: () => (readToken() ? Promise.resolve() : Promise.reject({message: false})),
  // An expired session is renewed over the open page, which keeps whatever was typed there.
  checkError: () => Promise.resolve(),
};
