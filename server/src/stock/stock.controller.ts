import {Body, Controller, Get, Put, Query} from '@nestjs/common';
import {
  type AdminStock,
  type AdminStockQuery,
  adminStockQuerySchema,
  adminStockSchema,
  type Page,
  pageSchema,
  type StockCount,
  stockCountSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint} from '../http/index.ts';
import {StockService} from './stock.service.ts';

@Controller('admin/stock')
export class StockController {
  constructor(private readonly stock: StockService) {}

  @Get()
  @Endpoint('operator', pageSchema(adminStockSchema))
  list(@Query({schema: adminStockQuerySchema}) query: AdminStockQuery): Promise<Page<AdminStock>> {
    return this.stock.list(query);
  }

  @Put()
  @Endpoint('operator', adminStockSchema)
  count(
    @CurrentCaller() operator: Caller,
    @Body({schema: stockCountSchema}) count: StockCount,
  ): Promise<AdminStock> {
    return this.stock.count(operator, count);
  }
}
