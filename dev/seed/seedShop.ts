import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import {ProductEntity} from '../../server/src/catalogue/product.entity.ts';
import {Clock} from '../../server/src/clock.ts';
import {Config} from '../../server/src/config.ts';
import {Database} from '../../server/src/database/database.service.ts';
import {withSeedProgress} from './seedProgress.ts';
import {actAs, type Shop} from './shop.ts';
import {ensureOperator, seedCustomers} from './steps/accounts.ts';
import {renewCoupons} from './steps/coupons.ts';
import {renewOffers} from './steps/offers.ts';
import {seedPlaces} from './steps/places.ts';
import {seedProducts} from './steps/products.ts';
import {seedRewardRules} from './steps/rewardRules.ts';
import {seedShopDetails} from './steps/shopDetails.ts';
import {seedStock} from './steps/stock.ts';

/** Each adds only what is missing, so the next start finishes a seed that was interrupted. */
const FILLING_STEPS = [
  seedShopDetails,
  seedPlaces,
  seedProducts,
  seedStock,
  seedRewardRules,
  seedCustomers,
];

/**
 * Fills an empty database with the sample shop, and on every start brings its offers and coupons
 * up to date. A database whose products came from elsewhere is left alone.
 */
export const seedShop = (app: NestFastifyApplication): Promise<void> =>
  withSeedProgress(app.get(Config).databaseUrl, async ({stage, reach}) => {
    const tables = app.get(Database).manager;
    if (stage === null) {
      if (await tables.exists(ProductEntity)) return;
      await reach('started');
    }
    const now = app.get(Clock).now();
    await actAs(app, await ensureOperator(tables, now), async send => {
      const shop: Shop = {app, tables, now, send};
      if (stage !== 'finished') {
        console.log('Filling the sample shop. This happens once.');
        for (const step of FILLING_STEPS) await step(shop);
        await reach('finished');
      }
      await renewOffers(shop);
      await renewCoupons(shop);
    });
  });
