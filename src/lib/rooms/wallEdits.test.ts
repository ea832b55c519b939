import { findCommonWall, setWallType } from './wallEdits';

const WALL = { sideIndex: 0, type: 'exterior', thicknessMm: 365 };

test.each([
  ['m', 200],
  ['ftin', 152.4],
])('choosing a type in %s fills in %d mm', (inputUnit, thicknessMm) => {
  expect(setWallType([], [1], 'exterior', inputUnit)).toEqual([
    { sideIndex: 1, type: 'exterior', thicknessMm },
  ]);
});

test('choosing a type keeps a thickness that is set', () => {
  expect(setWallType([WALL], [0], 'interior', 'm')).toEqual([
    { sideIndex: 0, type: 'interior', thicknessMm: 365 },
  ]);
});

test('sides that differ have no common thickness', () => {
  const walls = [WALL, { sideIndex: 1, type: 'exterior', thicknessMm: 200 }];
  expect(findCommonWall(walls, [0, 1])).toEqual({ type: 'exterior', thicknessMm: null });
});
