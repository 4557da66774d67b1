import {z} from 'zod';
import {EMBLEM_NAMES} from '../packShots/emblems.ts';
import {LABEL_STYLE_NAMES} from '../packShots/labelStyles.ts';
import type {Livery} from '../packShots/pack.ts';
import {commaList, readTable} from '../readTable.ts';

const brandRow = z.object({
  name: z.string(),
  style: z.enum(LABEL_STYLE_NAMES),
  emblem: z.enum(EMBLEM_NAMES),
  headline: z.enum(['brand', 'product']),
  colours: commaList,
});

export type LiveryPicker = (brand: string, range: string) => Livery & {leadsWithBrand: boolean};

/** Deals a brand's colours out to its product ranges in turn, so that neighbours on a shelf differ. */
export const createLiveryPicker = (): LiveryPicker => {
  const brands = readTable('brands', brandRow).map(row => ({...row, ranges: new Set<string>()}));
  return (name, range) => {
    const brand = brands.find(candidate => candidate.name === name);
    if (!brand) throw new Error(`${name} is missing from brands.psv`);
    const turn = [...brand.ranges.add(range)].indexOf(range);
    const colour = brand.colours[turn % brand.colours.length]!;
    return {
      style: brand.style,
      emblem: brand.emblem,
      colour,
      leadsWithBrand: brand.headline === 'brand',
    };
  };
};
