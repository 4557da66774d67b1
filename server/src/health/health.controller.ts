import {Controller, Get} from '@nestjs/common';
import {z} from 'zod';
import {Database, statement} from '../database/database.service.ts';
import {Endpoint} from '../http/index.ts';

const READ_ONE_ROW = statement('SELECT id FROM shop_details');

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Endpoint('public', z.object({status: z.literal('ok')}))
  async check(): Promise<{status: 'ok'}> {
    await this.database.query(READ_ONE_ROW);
    return {status: 'ok'};
  }
}
