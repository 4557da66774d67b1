import {type OpeningHours, WEEKDAYS} from '@patli/domain';
import type {AdminBranch, BranchInput, ZoneInput} from '@patli/domain/api';
import {z} from 'zod';
import {BranchEntity} from '../../../server/src/places/branch.entity.ts';
import {ZoneEntity} from '../../../server/src/places/zone.entity.ts';
import {commaList, readTable} from '../readTable.ts';
import type {Shop} from '../shop.ts';

const daily = (open: string, close: string): OpeningHours =>
  Object.fromEntries(WEEKDAYS.map(day => [day, {open, close}]));

const HOURS = {
  always: daily('00:00', '00:00'),
  late: daily('07:00', '02:00'),
  long: daily('07:00', '23:00'),
  day: {...daily('08:00', '22:00'), sun: {open: '09:00', close: '20:00'}},
  office: {...daily('08:00', '21:00'), sat: {open: '09:00', close: '15:00'}, sun: null},
};

const branchRow = z.object({
  name: z.string(),
  address: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  hours: z.enum(Object.keys(HOURS) as (keyof typeof HOURS)[]).transform(name => HOURS[name]),
  phone: z.string(),
  zones: commaList,
});

export const seedPlaces = async ({tables, send}: Shop): Promise<void> => {
  for (const {zones, ...row} of readTable('branches', branchRow)) {
    const input: BranchInput = {...row, slotCapacity: 6, isFulfilmentCentre: zones.length === 0};
    const branch =
      (await tables.findOneBy(BranchEntity, {name: row.name})) ??
      (await send<AdminBranch>('POST', '/admin/branches', input));
    for (const postcode of zones) {
      if (await tables.existsBy(ZoneEntity, {postcode})) continue;
      const zone: ZoneInput = {postcode, zoneType: 'express', branchId: branch.id};
      await send('POST', '/admin/zones', zone);
    }
  }
};
