import {standingOf} from '../standing';

const reward = fields => ({
  buyQty: 4,
  unitsCounted: 0,
  freeAvailable: 0,
  active: true,
  product: {active: true},
  ...fields,
});

test('counts go by what is left to buy, and what has ended keeps only its free units', () => {
  const far = reward({buyQty: 8, unitsCounted: 5, freeAvailable: 2});
  const near = reward({unitsCounted: 3});
  const fresh = reward();
  const ended = reward({active: false, unitsCounted: 1, freeAvailable: 1});
  const withdrawn = reward({product: {active: false}, freeAvailable: 1});
  expect(standingOf([far, ended, withdrawn, near, fresh])).toEqual({
    earned: [far, ended, withdrawn],
    freeUnits: 4,
    underWay: [near, far],
    notStarted: [fresh],
  });
});
