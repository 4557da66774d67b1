import {readFile} from 'node:fs/promises';
import {basename} from 'node:path';
import {formatMoney, LANGUAGES} from '@patli/domain';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {CardProcessor} from '../../../server/src/payments/cardProcessor.ts';
import {sendFramedPage} from '../framedPage.ts';
import {cardFormPage} from './cardFormPage.ts';
import {type LedgerEntry, openLedger} from './ledger.ts';
import {CARD_FORM_PATH, createProcessor} from './processor.ts';

type PaymentStandIn = {
  cardProcessor: CardProcessor;
  routes: (fastify: FastifyInstance) => void;
  close: () => Promise<void>;
};

const FORM_ASSETS = {
  'cardForm.css': 'text/css',
  'cardForm.js': 'text/javascript',
  '../../../assets/fonts/Figtree-Regular.ttf': 'font/ttf',
  '../../../assets/fonts/Figtree-Bold.ttf': 'font/ttf',
};

const ledgerQuerySchema = z.object({orderId: z.guid().catch('')});
const formQuerySchema = z.object({
  language: z.enum(LANGUAGES).catch('es'),
  amountCents: z.coerce.number().int().min(0).catch(0),
});

const amountsOf = (entries: LedgerEntry[]): {amountCents: number}[] =>
  entries.map(({amountCents}) => ({amountCents}));

export const createPaymentStandIn = async (databaseUrl: string): Promise<PaymentStandIn> => {
  const ledger = await openLedger(databaseUrl);

  const routes = (fastify: FastifyInstance): void => {
    fastify.get('/dev/payments', async request => {
      const captures = await ledger.capturesOf(ledgerQuerySchema.parse(request.query).orderId);
      return {
        captures: amountsOf(captures),
        refunds: amountsOf(captures.filter(capture => capture.refunded)),
      };
    });

    fastify.get(CARD_FORM_PATH, (request, reply) => {
      const {language, amountCents} = formQuerySchema.parse(request.query);
      return sendFramedPage(reply, cardFormPage(language, formatMoney(amountCents, language)));
    });

    for (const [file, type] of Object.entries(FORM_ASSETS)) {
      fastify.get(`/dev/${basename(file)}`, async (_request, reply) =>
        reply.type(type).send(await readFile(new URL(file, import.meta.url))),
      );
    }
  };

  return {cardProcessor: createProcessor(ledger), routes, close: ledger.close};
};
