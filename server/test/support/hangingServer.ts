// A child process whose card processor never answers. It sends its URL over IPC, then one message
// for each charge (after the capture) and each refund (before any money moves).
import {openLedger} from '../../../dev/server/payments/ledger.ts';
import {createProcessor} from '../../../dev/server/payments/processor.ts';
import {readConfig} from '../../src/config.ts';
import {createServer} from '../../src/createServer.ts';

const config = readConfig({DATABASE_URL: process.argv[2], LOG_LEVEL: 'error'});
const standIn = createProcessor(await openLedger(config.databaseUrl));

const charge = async request => {
  process.send(await standIn.charge(request));
  return new Promise(() => {});
};

const refund = request => {
  process.send(request);
  return new Promise(() => {});
};

const app = await createServer({
  config,
  adapters: {
    clock: {now: () => Number(process.argv[3])},
    cardProcessor: {...standIn, charge, refund},
    pushSender: null,
    mailer: null,
    identityProviders: {apple: null, google: null},
  },
});
await app.listen(0, '127.0.0.1');
process.on('disconnect', () => process.exit());
process.send(await app.getUrl());
