import axios, {type AxiosRequestConfig, type AxiosResponse, isAxiosError, isCancel} from 'axios';
import {ApiError, toApiError} from './apiError';
import {checkServer, noteServerReached} from './connection';
import {setServerTime} from './serverClock';

const TIMEOUT_MS = 15_000;

const http = axios.create({timeout: TIMEOUT_MS, transitional: {clarifyTimeoutError: true}});

let sessionToken: string | null = null;
let onSessionRefused: (() => void) | undefined;

export const configureApi = (options: {apiUrl: string; onSessionRefused: () => void}): void => {
  http.defaults.baseURL = options.apiUrl;
  onSessionRefused = options.onSessionRefused;
};

export const getSessionToken = (): string | null => sessionToken;

export const setSessionToken = (token: string | null): void => {
  sessionToken = token;
};

/** The full address of a picture or a page that the server named by its path or in full. */
export const resolveUrl = (url: string, params?: object): string => http.getUri({url, params});

const noteReply = ({headers}: AxiosResponse): void => {
  noteServerReached();
  const time: unknown = headers['x-server-time'];
  if (typeof time === 'string') setServerTime(Date.parse(time));
};

type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'signal' | 'headers'>;

const send = async <Reply>(config: AxiosRequestConfig): Promise<Reply> => {
  const token = sessionToken;
  const headers = {Authorization: token && `Bearer ${token}`, ...config.headers};
  try {
    const response = await http.request<Reply>({...config, headers});
    noteReply(response);
    // A late reply must not put an account's data back on a phone that it has left.
    if (token && token !== sessionToken) throw new ApiError('no_session');
    return response.data;
  } catch (failure) {
    if (!isAxiosError(failure) || isCancel(failure as unknown)) throw failure;
    if (failure.response) noteReply(failure.response);
    else void checkServer();
    const error = toApiError(failure);
    if (error.code === 'no_session' && headers.Authorization === `Bearer ${sessionToken}`) {
      onSessionRefused?.();
    }
    throw error;
  }
};

const withoutBody =
  (method: string) =>
  <Reply = void>(url: string, options?: RequestOptions): Promise<Reply> =>
    send({...options, method, url});

const withBody =
  (method: string) =>
  <Reply = void>(url: string, data: object = {}, options?: RequestOptions): Promise<Reply> =>
    send({...options, method, url, data});

/** Each call gives the reply's body or throws an ApiError. */
export const api = {
  get: withoutBody('get'),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
};
