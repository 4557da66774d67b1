import {searchPageSchema} from '@patli/domain/api';
import {beforeAll, expect, test} from 'vitest';
import {addOffer, addProduct, addProducts} from './support/catalogue.ts';
import {useServer} from './support/server.ts';

const server = useServer();

const LORATADINA = 'LORATADINA 10MG C/20 TAB';
const SERUM = 'Sérum (10%) día & noche';
const PARACETAMOL = ['Paracetamol 500 mg', 'Paracetamol con cafeína', 'Febrix', 'Termómetro'];

beforeAll(async () => {
  const [, , febrix] = await addProducts(server, [
    {
      name: 'Paracetamol 500 mg',
      presentation: 'Caja con 10 tabletas',
      tags: ['fiebre'],
      barcode: ['7501000000017'],
    },
    {name: 'Paracetamol con cafeína', presentation: 'Caja con 100 tabletas'},
    {name: 'Febrix', activeIngredient: 'Paracetamol', tags: ['fiebre']},
    {name: 'Termómetro', category: 'baby', tags: ['paracetamol']},
    {name: 'Ibuprofeno 400 mg'},
    {name: 'Ibuprofeno 600 mg'},
    {name: 'Ácido fólico 0.4 mg', category: 'vitamin'},
    {name: 'Ácido acetilsalicílico'},
    {name: 'Pañales etapa 4', category: 'baby'},
    {name: 'Pomada', category: 'baby', tags: ['pañal']},
    {name: 'Prednisolona 5 mg'},
    {name: LORATADINA},
    {name: 'Vitamina C', category: 'vitamin'},
    {name: 'VITAMINA E C/30 CAPS', category: 'vitamin'},
    {name: 'Jarabe de ambroxol', presentation: 'Frasco infantil', tags: ['tos']},
    {name: 'Salbutamol'},
    {name: 'Sal de uvas en sobre'},
    {name: SERUM, brand: "L'Étoile", category: 'dermocosmetic', tags: ['piel grasa', 'acné']},
    {
      name: 'Gel limpiador',
      brand: 'Derma-Pura',
      category: 'dermocosmetic',
      tags: ['piel seca', 'acné'],
    },
    {name: 'Clonazepam', active: false},
    {name: 'Clonazepan Forte'},
  ]);
  await addOffer(server, {productId: febrix.id, offerPriceCents: 9000});
});

const search = async query => searchPageSchema.parse((await server.get('/products', query)).body);
const names = async query => (await search(query)).items.map(({name}) => name);

test.each([
  ['acido folico', ['Ácido fólico 0.4 mg']],
  ['panales', ['Pañales etapa 4', 'Pomada']],
  ['paracetamol', PARACETAMOL],
  ['parac', PARACETAMOL],
  ['para 500mg', ['Paracetamol 500 mg']],
  ['paracetamol 10', ['Paracetamol 500 mg']],
  ['paracetamol c', ['Paracetamol 500 mg', 'Paracetamol con cafeína']],
  ['IBUPROFENO 400mg', ['Ibuprofeno 400 mg']],
  ['ibuprofeno 400', ['Ibuprofeno 400 mg']],
  ['ibuprofeno 40', []],
  ['folico 4', []],
  ['folico 0,40', ['Ácido fólico 0.4 mg']],
  ['fiebre', ['Febrix', 'Paracetamol 500 mg']],
  ['jarabe para la tos', ['Jarabe de ambroxol']],
  ['tos niños', ['Jarabe de ambroxol']],
  ['pastillas para la fiebre', ['Paracetamol 500 mg']],
  ['prednisona', []],
  ['clonazepam', []],
  ['loratadina 10 mg con 20 tabletas', [LORATADINA]],
  [LORATADINA, [LORATADINA]],
  ['vitamina c', ['Vitamina C']],
  ['sal', ['Sal de uvas en sobre', 'Salbutamol']],
  ['7501000000017', ['Paracetamol 500 mg']],
  ['7 501000 000017', ['Paracetamol 500 mg']],
  ['7501000000024', []],
  [SERUM, [SERUM]],
  ['l’etoile', [SERUM]],
  ['etoile', [SERUM]],
  ['dermapura', ['Gel limpiador']],
  ["% & ' : (", []],
  ['!febrix:* | \\', ['Febrix']],
])('"%s" finds %j as typed', async (q, expected) => {
  const {items, total, correctedQuery} = await search({q});
  expect(items.map(({name}) => name)).toEqual(expected);
  expect([total, correctedQuery]).toEqual([expected.length, undefined]);
});

test.each([
  ['parasetamol', 'paracetamol', 'Paracetamol 500 mg'],
  ['paraset', 'paracetamol', 'Paracetamol 500 mg'],
  ['ibuprofneo', 'ibuprofeno', 'Ibuprofeno 400 mg'],
  ['hivuprofeno 600mg', 'ibuprofeno 600 mg', 'Ibuprofeno 600 mg'],
  ['asido asetilsalisiliko', 'acido acetilsalicilico', 'Ácido acetilsalicílico'],
  ['loratdina', 'loratadina', LORATADINA],
])('"%s" is corrected to "%s", and the reply says so', async (q, corrected, first) => {
  const {items, correctedQuery} = await search({q});
  expect([correctedQuery, items[0].name]).toEqual([corrected, first]);
});

test('filters narrow a search, and work without one', async () => {
  expect(await names({q: 'paracetamol', category: 'baby'})).toEqual(['Termómetro']);
  expect(await names({q: 'paracetamol', onOffer: true})).toEqual(['Febrix']);
  expect(await names({onOffer: true})).toEqual(['Febrix']);
  expect(await names({category: 'baby'})).toEqual(['Pañales etapa 4', 'Pomada', 'Termómetro']);
  expect(await names({tag: 'Piel Grasa'})).toEqual([SERUM]);
  expect(await names({q: 'acne', brand: 'Derma-Pura'})).toEqual(['Gel limpiador']);
});

test('words and facets follow a product as it is renamed and deactivated', async () => {
  const operator = await server.operator();
  const facets = async () => (await server.get('/products/facets', {category: 'natural'})).body;
  const {id} = await addProduct(server, {
    name: 'Balerianna',
    brand: 'Monte',
    category: 'natural',
    tags: ['sueño'],
  });
  await operator.patch(`/admin/products/${id}`, {name: 'Valeriana', brand: 'MONTE'});
  expect((await search({q: 'balerianna'})).correctedQuery).toBe('valeriana');
  expect(await facets()).toEqual({
    brands: [{name: 'MONTE', count: 1}],
    tags: [{name: 'sueño', count: 1}],
  });

  await operator.patch(`/admin/products/${id}`, {active: false});
  expect(await names({q: 'valeriana'})).toEqual([]);
  expect(await facets()).toEqual({brands: [], tags: []});
});

test.each([{q: 'a'.repeat(121)}, {q: 'a\0b'}, {page: 0}, {sort: 'name'}, {postcode: '1'}])(
  'malformed query %# is refused',
  async query => {
    expect((await server.get('/products', query)).status).toBe(400);
  },
);
