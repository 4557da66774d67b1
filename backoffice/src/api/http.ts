import {type CalendarDate, dateInZone} from '@patli/domain';
import {readToken, setExpired} from '../session/sessionStore';
import {ApiError} from './apiError';

export type Query = Record<string, string | number | boolean | undefined>;
type Call = {query?: Query; body?: object};
type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

let clockOffsetMs = 0;

/** The server's clock decides, whatever this computer's says. */
export const serverNow = (): number => Date.now() + clockOffsetMs;
export const shopToday = (): CalendarDate => dateInZone(serverNow());

const send = async (method: Method, path: string, {query = {}, body}: Call): Promise<Response> => {
  const url = new URL(path, location.origin);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  const token = readToken();
  const headers = new Headers(token ? {Authorization: `Bearer ${token}`} : {});
  const content = body instanceof FormData ? body : JSON.stringify(body);
  if (typeof content === 'string') headers.set('Content-Type', 'application/json');

  const response = await fetch(url, {method, headers, body: content}).catch(() => {
    throw new ApiError({code: 'offline'});
  });
  const serverTime = response.headers.get('X-Server-Time');
  if (serverTime) clockOffsetMs = Date.parse(serverTime) - Date.now();
  if (response.ok) return response;

  const error = new ApiError(await response.json().catch(() => ({code: 'unavailable'})));
  if (error.code === 'no_session' && token === readToken()) setExpired(true);
  throw error;
};

export const request = async <Reply = void>(
  method: Method,
  path: string,
  call: Call = {},
): Promise<Reply> => {
  const response = await send(method, path, call);
  return response.status === 204 ? (undefined as Reply) : response.json();
};

export const upload = <Reply>(path: string, file: File, query?: Query): Promise<Reply> => {
  const body = new FormData();
  body.set('file', file);
  return request('POST', path, {body, query});
};

export const download = async (path: string, query: Query, fileName: string): Promise<void> => {
  const href = URL.createObjectURL(await (await send('GET', path, {query})).blob());
  Object.assign(document.createElement('a'), {href, download: fileName}).click();
  URL.revokeObjectURL(href);
};
