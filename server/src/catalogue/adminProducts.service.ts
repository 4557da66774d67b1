import {Injectable} from '@nestjs/common';
import type {
  AdminProduct,
  AdminProductQuery,
  Page,
  ProductInput,
  ProductPatch,
  ProductRecord,
} from '@patli/domain/api';
import {AuditService} from '../audit/audit.service.ts';
import {adminList, type AdminListOptions} from '../database/adminList.ts';
import {Database, type Transaction} from '../database/database.service.ts';
import {type Caller, found} from '../http/index.ts';
import {productThumbnail} from '../images/imageUrls.ts';
import {lockCatalogue} from './lockCatalogue.ts';
import {ProductEntity} from './product.entity.ts';
import {whereProductMatches} from './productReferences.ts';
import {type Change, newProduct, saveProducts} from './saveProducts.ts';

const LIST: AdminListOptions = {
  sortable: {
    name: 'product.sortName',
    sku: 'product.sku',
    brand: 'product.brand',
    category: 'product.category',
    presentation: 'product.presentation',
    priceCents: 'product.priceCents',
    requiresPrescription: 'product.requiresPrescription',
    active: 'product.active',
  },
  defaultSort: ['name', 'asc'],
};

const toItem = (product: ProductRecord): AdminProduct => ({
  ...product,
  thumbnailUrl: productThumbnail(product.imageUrls),
});

@Injectable()
export class AdminProductsService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
  ) {}

  list(query: AdminProductQuery): Promise<Page<AdminProduct>> {
    const {category, active, requiresPrescription} = query;
    const builder = this.database.manager.createQueryBuilder(ProductEntity, 'product');
    if (category) builder.andWhere({category});
    if (active !== undefined) builder.andWhere({active});
    if (requiresPrescription !== undefined) builder.andWhere({requiresPrescription});
    whereProductMatches(builder, query.q);
    return adminList(builder, query, LIST, toItem);
  }

  async get(id: string): Promise<AdminProduct> {
    return toItem(found(await this.database.manager.findOneBy(ProductEntity, {id})));
  }

  create(operator: Caller, input: ProductInput): Promise<AdminProduct> {
    return this.database.transaction(async tx => {
      await lockCatalogue(tx);
      return this.save(tx, operator, {after: newProduct(input)});
    });
  }

  update(operator: Caller, id: string, patch: ProductPatch): Promise<AdminProduct> {
    return this.database.transaction(async tx => {
      await lockCatalogue(tx);
      const before = found(await tx.manager.findOneBy(ProductEntity, {id}));
      return this.save(tx, operator, {before, after: {...before, ...patch}});
    });
  }

  private async save(
    tx: Transaction,
    operator: Caller,
    change: Change<ProductRecord>,
  ): Promise<AdminProduct> {
    await saveProducts(tx, [change]);
    await this.audit.record(tx, operator, {
      subject: 'products',
      subjectId: change.after.id,
      ...change,
    });
    return toItem(change.after);
  }
}
