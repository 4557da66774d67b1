import {adminBranchSchema, branchSchema} from '@patli/domain/api';
import {beforeAll, expect, test} from 'vitest';
import {addBranch, addZone, BRANCH} from './support/catalogue.ts';
import {useServer} from './support/server.ts';

const server = useServer();
let operator, roma, condesa, centre;

beforeAll(async () => {
  operator = await server.operator();
  roma = await addBranch(server);
  condesa = await addBranch(server, {name: 'Condesa'});
  centre = await addBranch(server, {name: 'Centro de envíos', isFulfilmentCentre: true});
  await addZone(server, {postcode: '06', branchId: roma.id});
  await addZone(server, {postcode: '061', branchId: condesa.id});
  await addZone(server, {postcode: '06170'});
});

const zoneOf = async postcode => (await server.get(`/zones/${postcode}`)).body;

test('the longest matching prefix decides the zone', async () => {
  expect(await zoneOf('06700')).toEqual({
    postcode: '06700',
    zoneType: 'express',
    branchId: roma.id,
    schedule: {hours: BRANCH.hours, timeZone: 'America/Mexico_City'},
  });
  expect((await zoneOf('06140')).branchId).toBe(condesa.id);
  expect(await zoneOf('06170')).toMatchObject({zoneType: 'national', branchId: centre.id});
});

test('a postcode that no table knows is national, and a malformed one is refused', async () => {
  expect(await zoneOf('99999')).toEqual({
    postcode: '99999',
    zoneType: 'national',
    branchId: centre.id,
    schedule: null,
  });
  expect((await server.get('/postcodes/99999')).body).toEqual({
    postcode: '99999',
    city: null,
    neighbourhoods: [],
  });
  expect((await server.get('/zones/6700')).status).toBe(400);
});

test('the branch finder leaves out the fulfilment centre, of which there is one', async () => {
  expect((await server.get('/branches')).body.items).toEqual(
    [condesa, roma].map(branch => branchSchema.parse({...branch})),
  );
  const second = await operator.patch(`/admin/branches/${roma.id}`, {isFulfilmentCentre: true});
  expect(second).toMatchObject({status: 409, body: {code: 'centre_exists'}});
});

test('a closed branch leaves the finder, and its zones turn national', async () => {
  const branch = adminBranchSchema
    .strict()
    .parse((await operator.post('/admin/branches', {...BRANCH, name: 'Zapopan'})).body);
  await addZone(server, {postcode: '45', branchId: branch.id});
  const patch = {active: false, hours: {mon: {open: '08:00', close: '22:00'}}};
  await operator.patch(`/admin/branches/${branch.id}`, patch);
  expect((await operator.get(`/admin/branches/${branch.id}`)).body).toEqual({...branch, ...patch});
  expect((await zoneOf('45010')).zoneType).toBe('national');
  expect((await server.get('/branches')).body.total).toBe(2);
});

test('an operator adds, moves and deletes a zone', async () => {
  const input = {postcode: '76', zoneType: 'express', branchId: roma.id};
  expect((await operator.post('/admin/zones', {...input, branchId: null})).status).toBe(422);
  const {body: zone} = await operator.post('/admin/zones', input);
  expect(zone).toEqual({...input, id: zone.id, branchName: 'Roma'});
  expect((await operator.post('/admin/zones', input)).body.code).toBe('zone_exists');

  const path = `/admin/zones/${zone.id}`;
  expect((await operator.patch(path, {zoneType: 'national'})).body.branchId).toBeNull();
  await operator.patch(path, {zoneType: 'express', branchId: condesa.id});
  expect((await zoneOf('76000')).branchId).toBe(condesa.id);
  await operator.delete(path);
  expect((await zoneOf('76000')).zoneType).toBe('national');
});
