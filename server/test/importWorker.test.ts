import {expect, test, vi} from 'vitest';
import {lockCatalogue} from '../src/catalogue/lockCatalogue.ts';
import {sendTask} from '../src/imports/sheetProcess.ts';
import {useImports} from './support/imports.ts';
import {useServer} from './support/server.ts';

vi.mock('../src/imports/sheetProcess.ts', {spy: true});

const server = useServer();
const imports = useImports(server);

const createFile = (skuPrefix: string, rowCount = 1) => [
  'sku,nombre,categoría,precio,descripción',
  ...Array.from(
    {length: rowCount},
    (_, index) => `${skuPrefix}-${index},Venda ${index},natural,10,${'x'.repeat(400)}`,
  ),
];

const getLastWorker = () => vi.mocked(sendTask).mock.lastCall[0];

/** Sends `signal` to the worker while its import waits for the catalogue's lock. */
const importWithSignal = async (file, signal) => {
  let pendingReply;
  await server.database.transaction(async tx => {
    await lockCatalogue(tx);
    pendingReply = imports.send('products', file);
    await expect
      .poll(() =>
        server.sql(`SELECT FROM pg_stat_activity
          WHERE datname = current_database() AND wait_event = 'advisory'`),
      )
      .toHaveLength(1);
    getLastWorker().kill(signal);
  });
  return pendingReply;
};

test('concurrent imports each get their own result', async () => {
  const counts = await Promise.all(
    [1, 2, 3].map(rowCount => imports.load('products', createFile(`C${rowCount}`, rowCount))),
  );
  expect(counts.map(([createdCount]) => createdCount)).toEqual([1, 2, 3]);
});

test('an import whose worker is killed saves nothing, and can be repeated', async () => {
  const file = createFile('K');
  expect((await importWithSignal(file, 'SIGKILL')).status).toBe(500);
  expect(await imports.load('products', file)).toEqual([1, 0, 0]);
});

test('an import completes when its worker receives SIGTERM', async () => {
  expect((await importWithSignal(createFile('T'), 'SIGTERM')).body).toMatchObject({created: 1});
});

test('the worker exits after a large file, which releases its memory', async () => {
  await imports.load('products', createFile('L', 50_000), {dryRun: true});
  const worker = getLastWorker();
  expect(worker.killed).toBe(true);
  await expect.poll(() => worker.signalCode).toBe('SIGKILL');
});
