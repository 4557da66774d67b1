import {createClient} from '../../server/test/support/client.ts';

/** Each call gives the reply's body, and throws on a refusal. `raw` gives refusals back instead. */
export const apiClient = (apiUrl: string, token?: string) => {
  const raw = createClient(() => apiUrl, token);
  const strict =
    method =>
    async (path, ...rest) => {
      const {status, body} = await raw[method](path, ...rest);
      if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
      return body;
    };
  return {
    raw,
    get: strict('get'),
    post: strict('post'),
    put: strict('put'),
    patch: strict('patch'),
    delete: strict('delete'),
  };
};
