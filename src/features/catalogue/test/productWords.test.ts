import {bindUnits, productDetail} from '../productWords';

const LONG = 'Paracetamol, clorfenamina, fenilefrina y dextrometorfano de acción prolongada 500 mg';

test.each([
  ['Paracetamol 500 mg', 'Caja con 20 tabletas', 'Caja con 20 tabletas'],
  ['PARACETAMOL 500MG C/20 TAB', '', ''],
  ['Calmadol', 'Caja con 20', '500 mg · tabletas · Caja con 20'],
  ['Calmadol 1500 mg', 'Caja con 500 tabletas', '500 mg · Caja con 500 tabletas'],
  [LONG, 'Caja con 20 tabletas', '500 mg · Caja con 20 tabletas'],
])('%s shows its strength and form once', (name, presentation, detail) => {
  const product = {name, presentation, strength: '500 mg', form: 'tabletas'};
  expect(productDetail(product, name !== LONG)).toBe(detail);
});

test('a number stays with its unit', () => {
  expect(bindUnits('Jarabe 160 mg/5 ml y 20 gotas')).toBe(
    'Jarabe 160\u00A0mg/5\u00A0ml y 20 gotas',
  );
});
