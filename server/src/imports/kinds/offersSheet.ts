import {randomUUID} from 'node:crypto';
import {formatMoney} from '@patli/domain';
import {offerFault, type OfferFields} from '@patli/domain/api';
import {statement} from '../../database/statement.ts';
import {type OfferRecord, saveOffers} from '../../offers/saveOffers.ts';
import {refusal} from '../faults.ts';
import {planRows, type SheetFormat} from '../plan.ts';
import {dateCell, pesosCell, yesNoCell} from '../sheets/cellTypes.ts';
import {column} from '../sheets/column.ts';
import {NAMING_COLUMNS, productFinder, type ProductNaming} from './productFinder.ts';

type OfferRow = ProductNaming & Omit<OfferFields, 'productId'>;

/** A row stands for the offer with its product, dates and audience: the cheapest, if several. */
const offersSql = (condition: string): string => `
  SELECT DISTINCT ON (product_id, starts_at, ends_at, members_only)
    id, product_id AS "productId", offer_price_cents AS "offerPriceCents",
    starts_at AS "startsAt", ends_at AS "endsAt", members_only AS "membersOnly"
  FROM offers WHERE ${condition}
  ORDER BY product_id, starts_at, ends_at, members_only, offer_price_cents`;

const keyOf = ({productId, startsAt, endsAt, membersOnly}: OfferFields): string =>
  [productId, startsAt, endsAt, membersOnly].join();

const CURRENT = statement<OfferRecord>(offersSql('starts_at = ANY ($1)'));

const EXPORT = statement<OfferRow>(`
  SELECT p.sku, p.barcode, p.name, o.* FROM (${offersSql('live_until > $1')}) o
  JOIN products p ON p.id = o."productId" ORDER BY o."startsAt", p.sort_name, o.id`);

export const offersSheet: SheetFormat<OfferRow, OfferRecord> = {
  columns: {
    ...NAMING_COLUMNS,
    offerPriceCents: column(
      ['precio de oferta', 'offer price', 'oferta', 'offer', 'precio', 'price'],
      pesosCell,
    ),
    startsAt: column(
      [
        'inicio',
        'start',
        'fecha de inicio',
        'inicia',
        'desde',
        'start date',
        'starts',
        'starts at',
        'from',
      ],
      dateCell,
    ),
    endsAt: column(
      ['fin', 'end', 'fecha de fin', 'termina', 'hasta', 'end date', 'ends', 'ends at', 'to'],
      dateCell,
    ),
    membersOnly: column(
      [
        'solo socios',
        'members only',
        'solo miembros',
        'solo club',
        'socios',
        'miembros',
        'members',
        'club',
      ],
      yesNoCell,
    ),
  },
  needs: [['sku', 'barcode'], ['offerPriceCents'], ['startsAt'], ['endsAt']],
  tables: ['offers'],
  audited: ['productId', 'offerPriceCents', 'startsAt', 'endsAt', 'membersOnly'],
  exported: (_query, now) => [EXPORT, [new Date(now)]],
  save: (tx, steps) =>
    saveOffers(
      tx,
      steps.map(({after}) => after),
    ),

  async plan(table, {tx, faults}) {
    const {keyField, productOf} = await productFinder(tx, table);
    const starts = new Set(table.rows.flatMap(({fields}) => fields.startsAt ?? []));
    const current = new Map(
      (await tx.query(CURRENT, [[...starts]])).map(offer => [keyOf(offer), offer]),
    );

    return planRows(table, {faults, keyField}, ({fields, need}) => {
      const product = productOf(fields);
      const offer = {
        productId: product.id,
        offerPriceCents: need('offerPriceCents'),
        startsAt: need('startsAt'),
        endsAt: need('endsAt'),
        membersOnly: fields.membersOnly ?? false,
      };
      const before = current.get(keyOf(offer));
      // An offer that a lower list price has since overtaken must not spoil its own export.
      const fault =
        before?.offerPriceCents === offer.offerPriceCents
          ? null
          : offerFault(offer, product.priceCents);
      if (fault) {
        throw refusal(fault.code, {
          column: table.titleOf(fault.field),
          other: formatMoney(product.priceCents, 'es'),
        });
      }
      const after = {id: before?.id ?? randomUUID(), ...offer};
      return {key: keyOf(offer), subjectId: after.id, label: product.name, before, after};
    });
  },
};
