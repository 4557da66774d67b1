import {randomUUID} from 'node:crypto';
import {dateInZone, WEEKDAYS, weekOf} from '@patli/domain';
import {lockCatalogue} from '../../src/catalogue/lockCatalogue.ts';
import {newProduct, saveProducts} from '../../src/catalogue/saveProducts.ts';
import {RewardRuleEntity} from '../../src/offers/rewardRule.entity.ts';
import {saveOffers} from '../../src/offers/saveOffers.ts';
import {BranchEntity} from '../../src/places/branch.entity.ts';
import {ZoneEntity} from '../../src/places/zone.entity.ts';
import {saveStock} from '../../src/stock/saveStock.ts';

const insert = ({database: {manager}}, entity, fields) =>
  manager.save(manager.create(entity, fields));

export const everyDay = (open, close) =>
  Object.fromEntries(WEEKDAYS.map(day => [day, {open, close}]));

export const BRANCH = {
  name: 'Roma',
  lat: 19.418,
  lng: -99.162,
  hours: everyDay('00:00', '00:00'),
  phone: '+525550000000',
};

export const addProducts = async (server, list) => {
  const products = list.map(fields =>
    newProduct({name: 'Paracetamol 500 mg', category: 'medicine', priceCents: 10_000, ...fields}),
  );
  await server.database.transaction(async tx => {
    await lockCatalogue(tx);
    await saveProducts(
      tx,
      products.map(after => ({after})),
    );
  });
  return products;
};

export const addProduct = async (server, fields = {}) => (await addProducts(server, [fields]))[0];

/** Open all day unless `hours` says otherwise. */
export const addBranch = (server, fields = {}) =>
  insert(server, BranchEntity, {...BRANCH, ...fields});

/** Express when it has a `branchId`. */
export const addZone = (server, fields) =>
  insert(server, ZoneEntity, {
    postcode: '06',
    zoneType: fields.branchId ? 'express' : 'national',
    ...fields,
  });

export const setStock = (server, {productId, branchId, qty}) =>
  saveStock(server.database, [{productId, branchId, qty}]);

/** For everyone and for the server's current week, unless the fields say otherwise. */
export const addOffer = async (server, fields) => {
  const offer = {
    id: randomUUID(),
    membersOnly: false,
    ...weekOf(dateInZone(server.clock.now())),
    ...fields,
  };
  await saveOffers(server.database, [offer]);
  return offer;
};

export const addRewardRule = (server, fields) =>
  insert(server, RewardRuleEntity, {buyQty: 4, freeQty: 1, ...fields});
