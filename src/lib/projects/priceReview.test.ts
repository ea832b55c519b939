import { calculateProjectEstimate } from '@/lib/estimate/estimate';
import { buildProject, buildRectangleRoom } from '@dev/testing/builders';

import { findUnreviewedPriceUnit, resolvePriceUnits } from './priceReview';

test.each(['yd', 'm', 'cm', 'mm'])(
  'converting a price to %s keeps a total that ends in half a cent',
  (displayUnit) => {
    const contents = buildProject(
      { displayUnit, priceUnit: 'ftin', pricePerUnit: '1.49', bufferPct: '15' },
      [buildRectangleRoom(3048, 4572)],
    );
    const { project, rooms } = resolvePriceUnits(contents, 'convert');
    expect(calculateProjectEstimate(project, rooms).cost.toFixed()).toBe('257.03');
  },
);

describe('with a room price that was entered per square yard', () => {
  const contents = buildProject({ displayUnit: 'ftin', pricePerUnit: '4' }, [
    buildRectangleRoom(3048, 3048, { priceOverride: '27', priceOverrideUnit: 'yd' }),
  ]);

  test('the price needs review', () => {
    expect(findUnreviewedPriceUnit(contents)).toBe('yd');
  });

  test.each([
    ['convert', '3'],
    ['keep', '27'],
  ])('%s gives %s per square foot', (resolution, priceOverride) => {
    expect(resolvePriceUnits(contents, resolution).rooms[0]).toMatchObject({
      priceOverride,
      priceOverrideUnit: 'ftin',
    });
  });
});

test('a price of 0 needs no review', () => {
  expect(findUnreviewedPriceUnit(buildProject({ displayUnit: 'ftin', priceUnit: 'm' }))).toBeNull();
});
