import {randomUUID} from 'node:crypto';
import {formWith} from '../support/upload.ts';

const asObjectSchema = (parameters, place) => {
  const found = parameters.filter(parameter => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(found.map(({name, schema}) => [name, schema])),
    required: found.filter(({required}) => required).map(({name}) => name),
  };
};

/** Every route that the server documents. `input` is one schema for its path, query and body. */
export const readRoutes = async server => {
  const {paths} = (await server.get('/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, {parameters = [], requestBody, responses, ...rest}]) => {
      const method = verb.toUpperCase();
      const body = requestBody?.content['application/json']?.schema;
      const properties = {
        path: asObjectSchema(parameters, 'path'),
        query: asObjectSchema(parameters, 'query'),
        ...(body && {body}),
      };
      return {
        name: `${method} ${path}`,
        method,
        path,
        access: rest['x-access'],
        input: {type: 'object', properties, required: Object.keys(properties)},
        takesFile: Boolean(requestBody?.content['multipart/form-data']),
        responses,
      };
    }),
  );
};

const firstChoice = schema => (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;

/** A value with the schema's required parts, taken from `known` wherever that names them. */
export const sampleOf = (outline, known, name?) => {
  const schema = firstChoice(outline);
  if (name in known && (!schema.enum || schema.enum.includes(known[name]))) return known[name];
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array') return [sampleOf(schema.items, known)];
  if (schema.type === 'object') {
    const field = key =>
      sampleOf(schema.properties?.[key] ?? schema.additionalProperties, known, key);
    return Object.fromEntries((schema.required ?? []).map(key => [key, field(key)]));
  }
  const plain = {
    uuid: randomUUID(),
    date: '2027-01-08',
    'date-time': '2027-01-08T18:00:00Z',
    integer: 1,
    number: 1,
    boolean: true,
  };
  return plain[schema.format] ?? plain[schema.type] ?? randomUUID().slice(0, 8);
};

const ODD_TEXTS = [
  ' ',
  '\0',
  '\ud800',
  `'";--\\%_:*&|!(`,
  '💊ñ',
  'constructor',
  '9'.repeat(30),
  'a'.repeat(3000),
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31 - 1, 2 ** 53 - 1, 1e308];
const ODD_VALUES = {
  uuid: [randomUUID(), 'x'],
  date: ['2027-02-30', '0000-01-01', '1970-01-01', '2999-12-31'],
  'date-time': [
    '1970-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59.9999999Z',
    '0000-01-01T00:00:00Z',
  ],
  string: ODD_TEXTS,
  integer: ODD_NUMBERS,
  number: ODD_NUMBERS,
  boolean: [true, false, 'x'],
};

/** Samples that each differ in one place, optional places included. */
export const oddVariantsOf = (outline, known, name?) => {
  const schema = firstChoice(outline);
  const sample = sampleOf(schema, known, name);
  if (schema.enum) return [...schema.enum, null, 'constructor'];
  if (schema.type === 'array') {
    const items = oddVariantsOf(schema.items, known).map(item => [item]);
    return [null, [], Array(2).fill(sample[0]), Array(300).fill(sample[0]), ...items];
  }
  if (schema.type !== 'object') {
    return [
      sample,
      null,
      [sample, sample],
      ...(ODD_VALUES[schema.format] ?? ODD_VALUES[schema.type] ?? []),
    ];
  }
  const changed = Object.entries(schema.properties ?? {}).flatMap(([key, field]) =>
    oddVariantsOf(field, known, key).map(value => ({...sample, [key]: value})),
  );
  return [sample, null, {}, [], ...changed];
};

export const call = (client, route, input, headers = {'idempotency-key': randomUUID()}) => {
  const {path, query, body} = input ?? {};
  const url = route.path.replace(/{(\w+)}/g, (_, key) =>
    encodeURIComponent(String(path?.[key]).toWellFormed()),
  );
  const pairs = Object.entries(query ?? {}).flatMap(([key, value]) =>
    [value].flat().map(one => [key, one]),
  );
  const content = route.takesFile ? (body ?? formWith('sku\n1')) : body;
  return client.request(route.method, `${url}?${new URLSearchParams(pairs)}`, content, headers);
};
