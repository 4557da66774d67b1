import {z} from 'zod';
import {barcodeKey} from '../catalogue/barcode.ts';
import {CATEGORIES, MAX_SEARCH_LENGTH} from '../catalogue/categories.ts';
import {pageSchema, postcodeQuerySchema} from './common.ts';
import {
  centsField,
  idField,
  instantField,
  nullableText,
  pageField,
  priceField,
  requiredText,
  textField,
} from './fields.ts';

const barcodeField = textField(40).refine(
  text => barcodeKey(text) !== null,
  'A barcode has 8 to 14 digits',
);

/** A product as the operator describes it. */
export const productRecordSchema = z.object({
  id: idField,
  sku: requiredText(64),
  barcode: z.array(barcodeField).max(20),
  name: requiredText(200),
  brand: textField(100),
  category: z.enum(CATEGORIES),
  presentation: textField(160),
  priceCents: priceField,
  imageUrls: z.array(requiredText(500)).max(8).describe("A path is relative to the API's address"),
  requiresPrescription: z.boolean(),
  active: z.boolean(),
  activeIngredient: nullableText(200),
  strength: nullableText(80),
  form: nullableText(80),
  isGeneric: z.boolean(),
  expressOnly: z.boolean(),
  description: textField(2000),
  tags: z.array(requiredText(60).toLowerCase()).max(30),
});

const offerTermsSchema = z.object({
  offerPriceCents: priceField,
  membersOnly: z.boolean(),
  liveFrom: instantField,
  liveUntil: instantField.describe('The first instant at which the offer is over'),
});

export const rewardTermsSchema = z.object({
  buyQty: z.int().min(1).max(100),
  freeQty: z.int().min(1).max(100),
});

export const productSchema = productRecordSchema.extend({
  thumbnailUrl: z.string().nullable(),
  offers: z.array(offerTermsSchema).describe('Live now, or starting within a day'),
  reward: rewardTermsSchema.nullable(),
  unitPriceCents: centsField.describe('What the caller pays at serverTime'),
  availableQty: z.int().nullable().describe('At most 20; null without a postcode'),
  serverTime: instantField,
});
export type Product = z.infer<typeof productSchema>;

export const productPageSchema = pageSchema(productSchema);

export const shelfQuerySchema = postcodeQuerySchema.extend({page: pageField});
export type ShelfQuery = z.infer<typeof shelfQuerySchema>;

export const searchQuerySchema = shelfQuerySchema.extend({
  q: textField(MAX_SEARCH_LENGTH).optional(),
  category: z.enum(CATEGORIES).optional(),
  brand: textField(100).optional(),
  tag: textField(60).optional(),
  onOffer: z.stringbool().optional(),
  sort: z.enum(['relevance', 'price_asc', 'price_desc']).default('relevance'),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const cappedPageSchema = productPageSchema.extend({
  totalIsCapped: z.boolean().describe('More products match than `total` says'),
});

export const searchPageSchema = cappedPageSchema.extend({correctedQuery: z.string().optional()});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const offersQuerySchema = shelfQuerySchema.extend({
  category: z.enum(CATEGORIES).optional(),
  sort: z.enum(['saving', 'price_asc', 'price_desc']).default('saving'),
  membersOnly: z.stringbool().optional().describe('Only products with a member price'),
  advertisable: z.stringbool().optional().describe('Leaves out prescription products'),
});
export type OffersQuery = z.infer<typeof offersQuerySchema>;

export const offersPageSchema = cappedPageSchema.extend({
  nextChangeAt: instantField.nullable().describe('When any offer next starts or ends'),
});
export type OffersPage = z.infer<typeof offersPageSchema>;

export const facetsQuerySchema = z.object({category: z.enum(CATEGORIES)});
export type FacetsQuery = z.infer<typeof facetsQuerySchema>;

const facetList = z.array(z.object({name: z.string(), count: z.int()}));
export const facetsSchema = z.object({brands: facetList, tags: facetList});
export type Facets = z.infer<typeof facetsSchema>;

export const favouriteIdsSchema = z.object({productIds: z.array(idField).describe('Newest first')});
export type FavouriteIds = z.infer<typeof favouriteIdsSchema>;
