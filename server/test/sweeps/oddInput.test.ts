import {expect, test} from 'vitest';
import {z} from 'zod';
import {formWith} from '../support/upload.ts';
import {call, oddVariantsOf, sampleOf} from './routes.ts';
import {furnish, knownFor, openShop} from './shop.ts';

const {server, routes} = await openShop();

const replySchemasOf = route =>
  Object.fromEntries(
    Object.entries(route.responses).map(([status, {content}]) => {
      const schema = content?.['application/json']?.schema;
      return [status, schema ? z.fromJSONSchema(schema, {defaultTarget: 'openapi-3.0'}) : z.any()];
    }),
  );

const faultIn = ({status, body}, replySchemas) => {
  // The second is the filter's last resort for a value that validation let through.
  if (status >= 500 || (status === 400 && /can be stored/.test(JSON.stringify(body))))
    return status;
  const schema = replySchemas[status >= 400 ? 'default' : status];
  if (!schema) return `${status} is not documented`;
  const {error} = schema.safeParse(body);
  return error && z.prettifyError(error);
};

test.for(routes)('$name gives a documented reply, never a 500, to any input', async route => {
  const client = await (route.access === 'operator' ? server.operator() : server.customer());
  const known = await knownFor(route, client, (await furnish(server, client)).known);
  const replySchemas = replySchemasOf(route);
  const faults = [];
  for (const input of oddVariantsOf(route.input, known)) {
    const fault = faultIn(await call(client, route, input), replySchemas);
    if (fault) faults.push(`${fault} for ${JSON.stringify(input).slice(0, 300)}`);
  }
  expect(faults.slice(0, 3)).toEqual([]);
});

test.for(routes.filter(route => route.takesFile))('$name refuses a broken upload', async route => {
  const operator = await server.operator();
  const multipart = {'content-type': 'multipart/form-data; boundary=edge'};
  const cutShort = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nsku';
  for (const [body, headers] of [
    [formWith('')],
    [formWith('PK\x03\x04\0\0')],
    [new FormData()],
    [{}],
    ['no parts', multipart],
    [cutShort, multipart],
    [cutShort, {'content-type': 'multipart/form-data'}],
  ]) {
    const reply = await call(operator, route, {...sampleOf(route.input, {}), body}, headers);
    expect(reply.status).toBeOneOf([400, 422]);
  }
});
