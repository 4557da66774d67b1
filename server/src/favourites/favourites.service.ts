import {Injectable} from '@nestjs/common';
import type {Page, Product, ShelfQuery} from '@patli/domain/api';
import {lockUser} from '../accounts/lockUser.ts';
import {ProductEntity} from '../catalogue/product.entity.ts';
import {ProductPages} from '../catalogue/productPages.service.ts';
import {Database, statement} from '../database/database.service.ts';
import {ApiError, type Caller, found} from '../http/index.ts';
import {FavouriteEntity} from './favourite.entity.ts';

const MAX_FAVOURITES = 500;

const newestFirstSql = (userId: string): string =>
  `SELECT product_id AS id FROM favourites WHERE user_id = ${userId} ORDER BY created_at DESC, id`;

const IDS = statement<{id: string}>(newestFirstSql('$1'));

@Injectable()
export class FavouritesService {
  constructor(
    private readonly database: Database,
    private readonly pages: ProductPages,
  ) {}

  /** Products that are no longer sold stay, so that their owner sees why and can remove them. */
  async list(caller: Caller, query: ShelfQuery): Promise<Page<Product>> {
    const [{items, total, page}] = await this.pages.read(caller, query, ({bind}) => {
      const ordered = newestFirstSql(bind(caller.id, 'uuid'));
      return {ordered, counted: ordered, cap: MAX_FAVOURITES};
    });
    return {items, total, page};
  }

  async productIds(userId: string): Promise<string[]> {
    return (await this.database.query(IDS, [userId])).map(({id}) => id);
  }

  add(userId: string, productId: string): Promise<void> {
    return this.database.transaction(async tx => {
      found(await tx.manager.findOneBy(ProductEntity, {id: productId}));
      await lockUser(tx, {id: userId});
      const kept = await tx.query(IDS, [userId]);
      if (kept.some(({id}) => id === productId)) return;
      if (kept.length >= MAX_FAVOURITES) {
        throw new ApiError('favourites_full', {qty: MAX_FAVOURITES});
      }
      await tx.manager.insert(FavouriteEntity, {userId, productId});
    });
  }

  async remove(userId: string, productId: string): Promise<void> {
    await this.database.manager.delete(FavouriteEntity, {userId, productId});
  }
}
