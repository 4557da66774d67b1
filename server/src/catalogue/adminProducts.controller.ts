import {Body, Controller, Get, Patch, Post, Query} from '@nestjs/common';
import {
  type AdminProduct,
  type AdminProductQuery,
  adminProductQuerySchema,
  adminProductSchema,
  type ProductInput,
  productInputSchema,
  type ProductPatch,
  productPatchSchema,
  type Page,
  pageSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {AdminProductsService} from './adminProducts.service.ts';

@Controller('admin/products')
export class AdminProductsController {
  constructor(private readonly products: AdminProductsService) {}

  @Get()
  @Endpoint('operator', pageSchema(adminProductSchema))
  list(
    @Query({schema: adminProductQuerySchema}) query: AdminProductQuery,
  ): Promise<Page<AdminProduct>> {
    return this.products.list(query);
  }

  @Get(':id')
  @Endpoint('operator', adminProductSchema)
  get(@IdParam() id: string): Promise<AdminProduct> {
    return this.products.get(id);
  }

  @Post()
  @Endpoint('operator', adminProductSchema, 201)
  create(
    @CurrentCaller() operator: Caller,
    @Body({schema: productInputSchema}) input: ProductInput,
  ): Promise<AdminProduct> {
    return this.products.create(operator, input);
  }

  @Patch(':id')
  @Endpoint('operator', adminProductSchema)
  update(
    @CurrentCaller() operator: Caller,
    @IdParam() id: string,
    @Body({schema: productPatchSchema}) patch: ProductPatch,
  ): Promise<AdminProduct> {
    return this.products.update(operator, id, patch);
  }
}
