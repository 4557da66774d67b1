import type {Category} from '@patli/domain';

/** SQL expressions for the time and for whether the shopper is a member. */
export type ShopperSql = {now: string; isMember: string};

export type ListingContext = ShopperSql & {
  /** Adds a parameter to the statement, and gives the expression for it. */
  bind: (value: unknown, type: string) => string;
  /** The number of products from the first page to the end of the one asked for. */
  reach: number;
};

/** Which products a page is cut from. Its queries stop early, so its cost ignores the shop's size. */
export type Listing = {
  /** Common table expressions that the other queries share. */
  shared?: string[];
  /** Yields `id` in order, at least as far as `reach`. */
  ordered: string;
  /** Yields a row for each product, at least as far as `cap` + 1. */
  counted: string;
  cap: number;
  /** An instant for the reply. */
  nextChangeAt?: string;
};

/** Counting stops at the first multiple of `step` past the page, so a later page is always seen. */
export const capPast = (reach: number, step: number): number =>
  (Math.floor(reach / step) + 1) * step;

export const inCategorySql = ({bind}: ListingContext, row: string, category?: Category): string =>
  category ? `${row}.category = ${bind(category, 'text')}` : 'true';

export type Direction = 'ASC' | 'DESC';

export const directionOf = (sort: string): Direction => (sort === 'price_desc' ? 'DESC' : 'ASC');
