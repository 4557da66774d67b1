import {offerWindow} from '@patli/domain';
import {filterProducts} from '../filterProducts';

const now = Date.parse('2027-01-07T18:00:00Z');
const product = (name, priceCents, fields = {}) => ({
  name,
  priceCents,
  brand: 'Anáhuac',
  category: 'medicine',
  presentation: 'Caja con 20 tabletas',
  active: true,
  barcode: [],
  tags: [],
  offers: [],
  ...fields,
});
const clubOffer = {
  offerPriceCents: 100,
  membersOnly: true,
  ...offerWindow('2027-01-04', '2027-01-10'),
};
const PRODUCTS = [
  product('Ibuprofeno 400 mg', 400, {tags: ['fiebre'], barcode: ['040000030058']}),
  product('Ibuprofeno 600 mg', 600, {offers: [clubOffer]}),
  product('Ibuprofeno 800 mg', 800, {active: false}),
  product('Prednisolona 5 mg', 500),
  product('Ácido fólico', 300, {category: 'vitamin', brand: 'Vitalma'}),
];
const names = (filter, isMember = false) =>
  filterProducts(PRODUCTS, filter, {now, isMember}).map(({name}) => name);

test.each([
  [{q: 'acido folico'}, ['Ácido fólico']],
  [{q: 'IBUPROFENO 400mg'}, ['Ibuprofeno 400 mg']],
  [{q: 'ibuprofeno 40'}, []],
  [{q: 'fiebre'}, ['Ibuprofeno 400 mg']],
  [{q: '0040000030058'}, ['Ibuprofeno 400 mg']],
  [{q: 'prednisona'}, []],
  [{q: 'ibuprofneo'}, []],
  [{q: '%%'}, []],
  [{category: 'vitamin'}, ['Ácido fólico']],
  [{brand: 'Vitalma'}, ['Ácido fólico']],
  [{tag: 'fiebre'}, ['Ibuprofeno 400 mg']],
  [{onOffer: true}, ['Ibuprofeno 600 mg']],
  [{q: 'ibu', sort: 'price_desc'}, ['Ibuprofeno 600 mg', 'Ibuprofeno 400 mg']],
])('%j finds %j', (filter, expected) => {
  expect(names(filter)).toEqual(expected);
});

test('the cheapest is what this shopper would pay least for', () => {
  expect(names({sort: 'price_asc'})[0]).toBe('Ácido fólico');
  expect(names({sort: 'price_asc'}, true)[0]).toBe('Ibuprofeno 600 mg');
});
