import {Injectable} from '@nestjs/common';
import type {Branch, PostcodeInfo, Zone} from '@patli/domain/api';
import {Database, statement} from '../database/database.service.ts';
import {PostcodeEntity} from './postcode.entity.ts';
import {zoneJsonSql, zoneSql} from './zoneSql.ts';

const ZONE = statement<{zone: Zone}>(
  `SELECT ${zoneJsonSql('z')} AS zone FROM ${zoneSql('SELECT $1::text')} z`,
);

const BRANCHES = statement<Branch>(`
  SELECT id, name, address, lat, lng, hours, time_zone AS "timeZone", phone FROM branches
  WHERE active AND NOT is_fulfilment_centre ORDER BY name, id`);

@Injectable()
export class PlacesService {
  constructor(private readonly database: Database) {}

  async zoneOf(postcode: string): Promise<Zone> {
    const [row] = await this.database.query(ZONE, [postcode]);
    return row!.zone;
  }

  async describePostcode(postcode: string): Promise<PostcodeInfo> {
    const known = await this.database.manager.findOneBy(PostcodeEntity, {postcode});
    return known ?? {postcode, city: null, neighbourhoods: []};
  }

  /** All of them, since the phone orders them by distance. */
  shopBranches(): Promise<Branch[]> {
    return this.database.query(BRANCHES);
  }
}
