import { expect, test } from 'vitest';
import { layOutSideMarkers, parseSideLength } from '../src/pages/sideMarkers.js';

const viewBox = '0 0 4000 3000';

test('splits a side length at its first space', () => {
  expect(parseSideLength('AB 3 ft 6 in')).toEqual({ name: 'AB', length: '3 ft 6 in' });
});

test('puts a marker at the midpoint of each side', () => {
  const sideLengths = ['A 4 m', 'B 5 m', 'C 3 m'];
  expect(
    layOutSideMarkers({ outlinePoints: '0,0 4000,0 0,3000', sideLengths, viewBox }),
  ).toMatchObject([
    { name: 'A', x: 2000, y: 0 },
    { name: 'B', x: 2000, y: 1500 },
    { name: 'C', x: 0, y: 1500 },
  ]);
});

test('omits a marker that would overlap an earlier one', () => {
  const sideLengths = ['A 4 m', 'B 0.1 m', 'C 4 m', 'D 0.1 m'];
  const markers = layOutSideMarkers({
    outlinePoints: '0,0 4000,0 4000,100 0,100',
    sideLengths,
    viewBox,
  });
  expect(markers.map(({ name }) => name)).toEqual(['A', 'B', 'D']);
});

test('returns no markers for a room without side lengths', () => {
  expect(
    layOutSideMarkers({ outlinePoints: '0,0 4000,0 0,3000', sideLengths: [], viewBox }),
  ).toEqual([]);
});
