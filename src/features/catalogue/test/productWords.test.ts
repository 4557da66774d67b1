import {describeProduct} from '../productWords';

const LONG = 'Paracetamol, clorfenamina, fenilefrina y dextrometorfano de acción prolongada 500 mg';

test.each([
  ['Paracetamol 500 mg', 'Caja con 20 tabletas', 'Caja con 20 tabletas'],
  ['PARACETAMOL 500MG C/20 TAB', '', ''],
  ['Calmadol', 'Caja con 20', '500 mg · tabletas · Caja con 20'],
  ['Calmadol 1500 mg', 'Caja con 500 tabletas', '500 mg · Caja con 500 tabletas'],
  [LONG, 'Caja con 20 tabletas', '500 mg · Caja con 20 tabletas'],
])('%s shows its strength and form once', (name, presentation, detail) => {
  const described = describeProduct({name, presentation, strength: '500 mg', form: 'tabletas'});
  expect(described).toEqual({detail, nameLines: name === LONG ? 3 : undefined});
});
