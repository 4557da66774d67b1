const readBody = async response => {
  const type = response.headers.get('content-type') ?? '';
  if (type.includes('json')) return response.json();
  if (type.startsWith('text/')) return response.text();
  return response.status === 204 ? undefined : Buffer.from(await response.arrayBuffer());
};

/** Calls resolve to `{status, body, headers}`. A string or FormData body is sent as it is. */
export const createClient = (baseUrl: () => string, token?: string) => {
  const request = async (method, path, body?, headers = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl() + path, {
      method,
      redirect: 'manual',
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
        ...headers,
      },
    });
    return {status: response.status, body: await readBody(response), headers: response.headers};
  };
  return {
    request,
    get: (path, query?, headers?) =>
      request('GET', query ? `${path}?${new URLSearchParams(query)}` : path, undefined, headers),
    post: (path, body?, headers?) => request('POST', path, body, headers),
    put: (path, body?, headers?) => request('PUT', path, body, headers),
    patch: (path, body?, headers?) => request('PATCH', path, body, headers),
    delete: (path, body?, headers?) => request('DELETE', path, body, headers),
  };
};
