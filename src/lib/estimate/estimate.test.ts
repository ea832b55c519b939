import * as fc from 'fast-check';

import { Decimal } from '@/lib/decimal';
import { AREA_BASES, UNITS } from '@/types/value.types';
import { buildProject, buildRectangleRoom, buildWalls } from '@dev/testing/builders';

import { calculateProjectEstimate } from './estimate';
import { createEstimateCache } from './estimateCache';
import { calculateFigures } from './figures';

function estimateProject(fields, roomFields) {
  const { project, rooms } = buildProject(fields, roomFields);
  return calculateFigures(project, calculateProjectEstimate(project, rooms));
}

test.each`
  lengthMm  | widthMm   | displayUnit | pricePerUnit | bufferPct | currency | quantity       | cost
  ${3200.4} | ${3657.6} | ${'ftin'}   | ${'4'}       | ${'0'}    | ${'USD'} | ${'126.00'}    | ${'504.00'}
  ${3048}   | ${3048}   | ${'ftin'}   | ${'4'}       | ${'10'}   | ${'USD'} | ${'110.00'}    | ${'440.00'}
  ${3000}   | ${4000}   | ${'ftin'}   | ${'40'}      | ${'0'}    | ${'USD'} | ${'129.17'}    | ${'5166.68'}
  ${3048}   | ${4572}   | ${'ftin'}   | ${'1.49'}    | ${'15'}   | ${'USD'} | ${'172.50'}    | ${'257.03'}
  ${4572}   | ${3657.6} | ${'yd'}     | ${'25'}      | ${'10'}   | ${'USD'} | ${'22.00'}     | ${'550.00'}
  ${2500}   | ${1000}   | ${'m'}      | ${'4501'}    | ${'0'}    | ${'JPY'} | ${'2.50'}      | ${'11253'}
  ${2500}   | ${1000}   | ${'m'}      | ${'185001'}  | ${'0'}    | ${'IDR'} | ${'2.50'}      | ${'462503'}
  ${2500}   | ${1000}   | ${'m'}      | ${'4.125'}   | ${'0'}    | ${'KWD'} | ${'2.50'}      | ${'10.313'}
  ${1200}   | ${455}    | ${'cm'}     | ${'0.0125'}  | ${'7.5'}  | ${'GBP'} | ${'5869.50'}   | ${'73.37'}
  ${900}    | ${150}    | ${'mm'}     | ${'0.00004'} | ${'5'}    | ${'GBP'} | ${'141750.00'} | ${'5.67'}
`(
  '$lengthMm × $widthMm mm at $pricePerUnit per square $displayUnit with $bufferPct% costs $cost $currency',
  ({ lengthMm, widthMm, quantity, cost, ...fields }) => {
    expect(estimateProject(fields, [buildRectangleRoom(lengthMm, widthMm)])).toMatchObject({
      quantity,
      cost,
    });
  },
);

test('sums the rounded room costs', () => {
  const room = buildRectangleRoom(3048, 4572);
  expect(
    estimateProject({ displayUnit: 'ftin', pricePerUnit: '1.49', bufferPct: '15' }, [room, room])
      .cost,
  ).toBe('514.06');
});

test('sums areas before rounding them', () => {
  const room = buildRectangleRoom(1004, 1000);
  expect(estimateProject({}, [room, room]).basisArea).toBe('2.01');
});

test('treats an override of 0 as an override', () => {
  const figures = estimateProject({ pricePerUnit: '25', bufferPct: '10' }, [
    buildRectangleRoom(3000, 3000),
    buildRectangleRoom(3000, 3000, { bufferOverride: '0' }),
    buildRectangleRoom(3000, 3000, { priceOverride: '0' }),
  ]);
  expect(figures).toMatchObject({ quantity: '28.80', cost: '472.50' });
});

test.each([
  ['net', '92.16', '2764.80'],
  ['gross', '100.00', '3000.00'],
  ['loaded', '125.00', '3750.00'],
])('prices the %s basis', (areaBasis, quantity, cost) => {
  const room = buildRectangleRoom(9600, 9600, { walls: buildWalls(4, 200) });
  expect(
    estimateProject({ areaBasis, pricePerUnit: '30', loadFactorPct: '25' }, [room]),
  ).toMatchObject({ quantity, cost });
});

test('gives totals of 0 for a project with no rooms', () => {
  expect(estimateProject({ pricePerUnit: '4' }, [])).toMatchObject({
    quantity: '0.00',
    cost: '0.00',
    wasteFraction: 0,
  });
});

describe('for any project', () => {
  const createDecimalArbitrary = (max) =>
    fc.nat(max * 100).map((hundredths) => String(hundredths / 100));
  const lengthArbitrary = fc.integer({ min: 1, max: 300_000 }).map((tenths) => tenths / 10);
  const roomArbitrary = fc
    .tuple(
      lengthArbitrary,
      lengthArbitrary,
      fc.record({
        priceOverride: fc.option(createDecimalArbitrary(500)),
        bufferOverride: fc.option(createDecimalArbitrary(100)),
        walls: fc.nat(400).map((thicknessMm) => buildWalls(4, thicknessMm)),
      }),
    )
    .map((parameters) => buildRectangleRoom(...parameters));
  const fieldsArbitrary = fc.record({
    displayUnit: fc.constantFrom(...UNITS),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    areaBasis: fc.constantFrom(...AREA_BASES),
    pricePerUnit: createDecimalArbitrary(500),
    bufferPct: createDecimalArbitrary(100),
    loadFactorPct: createDecimalArbitrary(200),
  });
  const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), { seed: 1 });

  test('area plus waste equals the quantity as shown', () => {
    assertProperty(fieldsArbitrary, fc.array(roomArbitrary), (fields, rooms) => {
      const { basisArea, wasteArea, quantity } = estimateProject(fields, rooms);
      expect(Decimal.sum(basisArea, wasteArea).toFixed(2)).toBe(quantity);
    });
  });

  test('base cost plus waste cost equals the cost as shown', () => {
    assertProperty(fieldsArbitrary, fc.array(roomArbitrary), (fields, rooms) => {
      const { baseCost, wasteCost, cost } = estimateProject(fields, rooms);
      expect(Decimal.sum(baseCost, wasteCost)).toEqual(new Decimal(cost));
    });
  });

  test('the cached total equals a full recalculation after any edits', () => {
    const editsArbitrary = fc
      .tuple(fieldsArbitrary, fc.array(roomArbitrary))
      .chain((parameters) => {
        const { project, rooms } = buildProject(...parameters);
        return fc.array(
          fc.record({
            project: fc.constantFrom(project, { ...project, bufferPct: '33' }),
            rooms: fc.shuffledSubarray(rooms),
          }),
        );
      });
    assertProperty(editsArbitrary, (versions) => {
      const cache = createEstimateCache();
      for (const { project, rooms } of versions) {
        expect(cache.getEstimate({ project, rooms })).toEqual(
          calculateProjectEstimate(project, rooms),
        );
      }
    });
  });
});
