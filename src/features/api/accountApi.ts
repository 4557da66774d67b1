import type {
  ChangePasswordBody,
  ForgotPasswordBody,
  IdentityBody,
  LoginBody,
  ProfileBody,
  RegisterBody,
  ResetPasswordBody,
  Session,
  User,
} from '@patli/domain/api';
import {i18n} from '../localisation/i18n';
import {store} from '../redux/store';
import {userUpdated} from '../session/sessionSlice';
import {api} from './http/client';

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

const withLanguage = (body: object): object => ({...body, language: i18n.language});

export const register = (body: RegisterBody): Promise<Session> =>
  api.post('/auth/register', withLanguage(body));

export const logIn = (body: LoginBody): Promise<Session> => api.post('/auth/login', body);

export const exchangeIdentity = (provider: Provider, body: IdentityBody): Promise<Session> =>
  api.post(`/auth/${provider}`, withLanguage(body));

export const sendResetCode = (body: ForgotPasswordBody): Promise<void> =>
  api.post('/auth/password/forgot', body);

export const resetPassword = (body: ResetPasswordBody): Promise<Session> =>
  api.post('/auth/password/reset', body);

export const changePassword = (body: ChangePasswordBody): Promise<void> =>
  api.post('/me/password', body);

export const saveProfile = async (body: ProfileBody): Promise<void> => {
  store.dispatch(userUpdated(await api.patch<User>('/me', body)));
};

export const deleteAccount = (): Promise<void> => api.delete('/me');
