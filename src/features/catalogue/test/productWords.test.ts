import {bindUnits, formatProductDetail} from '../productWords';

const TABLETS = {activeIngredient: null, strength: '500 mg', form: 'tabletas'};

const getDetailParts = (fields, options?) =>
  formatProductDetail({...TABLETS, ...fields}, options).split(/\s·\s/);

test.each([
  ['Paracetamol 500 mg', 'Caja con 20 tabletas', ['Caja con 20 tabletas']],
  ['PARACETAMOL 500MG C/20 TAB', '', ['']],
  ['Calmadol', 'Caja con 20', ['500 mg', 'Tabletas', 'Caja con 20']],
  ['Calmadol 1500 mg', 'Caja con 500 tabletas', ['500 mg', 'Caja con 500 tabletas']],
])('%s shows its strength and form once', (name, presentation, expectedParts) => {
  expect(getDetailParts({name, presentation})).toEqual(expectedParts);
});

test('a truncated name does not count as showing the strength', () => {
  const fields = {name: 'Paracetamol 500 mg', presentation: '20 tabletas'};
  expect(getDetailParts(fields, {isNameTruncated: true})).toEqual(['500 mg', '20 tabletas']);
});

test.each([
  ['Calmadol 500 mg', ['Paracetamol', '20 tabletas']],
  ['PARACETAMOL 500MG', ['20 tabletas']],
])('%s shows its active ingredient once', (name, expectedParts) => {
  const fields = {name, activeIngredient: 'Paracetamol', presentation: '20 tabletas'};
  expect(getDetailParts(fields)).toEqual(expectedParts);
});

test('a number stays with its unit', () => {
  expect(bindUnits('Jarabe 160 mg/5 ml y 20 gotas')).toBe(
    'Jarabe 160\u00A0mg/5\u00A0ml y 20 gotas',
  );
});

test('a sun protection factor stays with its number', () => {
  expect(bindUnits('Protector solar FPS 50+')).toBe('Protector solar FPS\u00A050+');
});
