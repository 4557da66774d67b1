import type {UploadedImage} from '@patli/domain/api';
import {pMapIterable} from 'p-map';
import {ProductEntity} from '../../../server/src/catalogue/product.entity.ts';
import {readCatalogue} from '../catalogue/readCatalogue.ts';
import type {SeedProduct} from '../catalogue/seedProduct.ts';
import {drawPackShots} from '../packShots/drawPackShots.ts';
import {fileForm, type Shop} from '../shop.ts';
import {readOffers} from './offers.ts';

const PICTURES_AT_ONCE = 6;

export const seedProducts = async ({tables, send}: Shop): Promise<void> => {
  const loaded = new Set((await tables.find(ProductEntity)).map(({sku}) => sku));
  const missing = readCatalogue().filter(({record}) => !loaded.has(record.sku));
  const featured = new Set(readOffers('this').map(({sku}) => sku));

  const upload = async (png: Buffer) => {
    const file = new File([png], 'pack.png', {type: 'image/png'});
    return (await send<UploadedImage>('POST', '/admin/images', fileForm(file))).url;
  };
  const withPictures = async ({record, pack}: SeedProduct) => {
    const shots = pack ? await drawPackShots(pack, featured.has(record.sku)) : [];
    return {...record, imageUrls: await Promise.all(shots.map(upload))};
  };

  for await (const product of pMapIterable(missing, withPictures, {
    concurrency: PICTURES_AT_ONCE,
  })) {
    await send('POST', '/admin/products', product);
  }
};
