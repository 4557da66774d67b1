import {expect, test} from 'vitest';
import {START_TIME, useServer} from '../support/server.ts';

const server = useServer();

test('a server that was handed no adapters offers none of their features', async () => {
  expect((await server.get('/settings')).body).toMatchObject({
    cardFormUrl: null,
    appleSignIn: false,
    googleSignIn: false,
    passwordReset: false,
  });
  for (const path of ['/auth/apple', '/auth/google', '/auth/password/forgot']) {
    const {body} = await server.post(path, {idToken: 'a.b.c', email: 'ana@example.com'});
    expect(body.code).toBe('provider_unavailable');
  }
});

test("shoppers see an operator's edits, and the audit log holds only what changed", async () => {
  const operator = await server.operator();
  await operator.patch('/admin/settings', {sellerName: 'Farmacia', supportPhone: '800 123 4567'});
  await operator.patch('/admin/settings', {sellerName: 'Botica', supportPhone: '8001234567'});
  await operator.patch('/admin/settings', {sellerName: 'Botica'});

  expect((await server.get('/settings')).body).toMatchObject({
    sellerName: 'Botica',
    supportPhone: '+528001234567',
  });
  const {items} = (await operator.get('/admin/audit', {subject: 'settings'})).body;
  expect(items[0]).toMatchObject({
    at: START_TIME,
    action: 'update',
    operatorEmail: operator.user.email,
  });
  expect(items.map(entry => entry.changes)).toEqual([
    {sellerName: {from: 'Farmacia', to: 'Botica'}},
    {sellerName: {from: null, to: 'Farmacia'}, supportPhone: {from: null, to: '+528001234567'}},
  ]);
  expect((await operator.get('/admin/audit', {subject: 'products'})).body.total).toBe(0);
});

test('the consultation link must be a web address', async () => {
  const reply = await (
    await server.operator()
  ).patch('/admin/settings', {consultationUrl: 'javascript:alert(1)'});
  expect(reply).toMatchObject({status: 400, body: {details: [{field: 'consultationUrl'}]}});
});

test('a back-office list pages, sorts, picks ids and takes its search text literally', async () => {
  const operator = await server.operator({email: 'turno_noche@example.com'});
  for (const sellerTaxId of ['A', 'B', 'C']) await operator.patch('/admin/settings', {sellerTaxId});
  const list = async query => (await operator.get('/admin/audit', {q: 'TÚRNO_', ...query})).body;
  const values = ({items}) => items.map(entry => entry.changes.sellerTaxId.to);

  const all = await list({page: '', sort: ''});
  expect(values(all)).toEqual(['C', 'B', 'A']);
  const second = await list({sort: 'at', order: 'asc', perPage: 2, page: 2});
  expect([values(second), second.total, second.page]).toEqual([['C'], 3, 2]);
  expect(await list({page: 9})).toEqual({items: [], total: 3, page: 9});
  expect(values(await list({ids: `${all.items[0].id},${all.items[2].id}`}))).toEqual(['C', 'A']);
  for (const q of ['%', 't_rno', "' OR 1=1 --"]) expect((await list({q})).total).toBe(0);
  expect((await list({sort: 'constructor'})).details).toMatchObject([{field: 'sort'}]);
});
