import {WEEKDAYS} from '@patli/domain';
import {AxiosError} from 'axios';
import {at, offer, product, quote} from '../../features/cart/test/fixtures';

const HOUR_SECONDS = 3600;
const PHONE = '+525512345678';
const SCHEDULE = {
  hours: Object.fromEntries(WEEKDAYS.map(day => [day, {open: '08:00', close: '22:00'}])),
  timeZone: 'America/Mexico_City',
};

export const USER = {
  id: 'user',
  email: 'ana@example.com',
  name: 'Ana López',
  phone: PHONE,
  language: 'en',
  hasPassword: true,
  memberSince: at(0),
};

export const PRODUCT = product('paracetamol', {
  name: 'Paracetamol',
  brand: 'Genérico',
  category: 'medicine',
  presentation: '20 tabletas',
  activeIngredient: 'Paracetamol',
  description: '',
  barcode: ['7501000000012'],
  tags: [],
  imageUrls: ['/images/front.webp', '/images/back.webp'],
  thumbnailUrl: '/images/thumbnail.webp',
  offers: [offer(80_00)],
  reward: {buyQty: 3, freeQty: 1},
});

const LINE = {
  productId: PRODUCT.id,
  qty: 1,
  unitPriceCents: 80_00,
  listPriceCents: 100_00,
  freeQty: 0,
};
const ADDRESS = {
  id: 'address',
  label: 'Casa',
  street: 'Durango',
  extNo: '12',
  neighbourhood: 'Roma Norte',
  postcode: '06700',
  city: 'Cuauhtémoc',
  state: 'Ciudad de México',
  phone: PHONE,
  isDefault: true,
};
const BRANCH = {
  id: 'branch',
  name: 'Patli Roma',
  address: 'Orizaba 8',
  lat: 19.42,
  lng: -99.16,
  phone: PHONE,
  ...SCHEDULE,
};
const SLOT = {
  id: 'slot',
  start: at(3 * HOUR_SECONDS),
  end: at(4 * HOUR_SECONDS),
  capacity: 5,
  booked: 0,
};
const REWARD = {
  ...PRODUCT.reward,
  productId: PRODUCT.id,
  product: PRODUCT,
  unitsCounted: 1,
  freeAvailable: 0,
  active: true,
};

export const ORDER = {
  id: 'order',
  folio: 'P-1001',
  status: 'confirmed',
  mode: 'express',
  timeZone: SCHEDULE.timeZone,
  addressSnapshot: ADDRESS,
  lines: [{...PRODUCT, ...LINE}],
  subtotalCents: 80_00,
  totalCents: 80_00,
  paymentMethod: 'cash_on_delivery',
  paymentState: 'on_delivery',
  promisedAt: at(HOUR_SECONDS),
  history: [{status: 'confirmed', at: at(0)}],
  createdAt: at(0),
};

export const UNPAID_ORDER = {...ORDER, id: 'unpaid', status: 'pending', paymentState: 'unpaid'};

const createPage = (...items) => ({items, total: items.length, page: 1});

const RESPONSES = {
  '/health': {},
  '/settings': {
    sellerName: 'Farmacias Patli',
    supportPhone: PHONE,
    consultationUrl: 'https://doctor.example.com',
    cardFormUrl: 'https://pay.example.com',
    passwordReset: true,
  },
  '/me': USER,
  '/membership': {memberSince: USER.memberSince, rewards: [REWARD]},
  '/addresses': createPage(ADDRESS),
  '/zones/06700': {zoneType: 'express', schedule: SCHEDULE},
  '/branches': createPage(BRANCH),
  '/slots': {...createPage(SLOT), hold: null},
  '/products': createPage(PRODUCT),
  '/products/facets': {brands: [{name: PRODUCT.brand, count: 1}], tags: []},
  '/products/paracetamol': PRODUCT,
  '/products/paracetamol/equivalents': createPage({...PRODUCT, id: 'other', name: 'Dolfin'}),
  '/offers/active': createPage(PRODUCT),
  '/buy-again': createPage(),
  '/favourites': createPage(PRODUCT),
  '/favourites/ids': {productIds: [PRODUCT.id]},
  '/cart': {lines: [LINE]},
  '/cart/quote': quote(0, [PRODUCT], {isMember: true}),
  '/orders': createPage(ORDER),
  '/orders/order': ORDER,
  '/orders/unpaid': UNPAID_ORDER,
};

/** An axios adapter for a member with one address, one cart line and one open order. */
export const respondWithFixture = async config => {
  const data = RESPONSES[new URL(config.url, config.baseURL).pathname];
  if (!data) console.error(`No fixture for ${config.method} ${config.url}`);
  return {status: 200, headers: {}, config, data};
};

export const rejectWithNetworkError = async config => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};
