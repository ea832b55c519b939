import { buildVertices } from '@dev/testing/builders';

import { findIntersectingEdges, validatePolygon } from './validation';

// prettier-ignore
const OUTLINES = {
  'crossing edges with a non-zero shoelace area': [[0, 0], [4000, 4000], [4000, 0], [0, 2000]],
  'a vertex on another edge': [[0, 0], [4000, 0], [4000, 4000], [2000, 0], [0, 4000]],
  'an edge that runs back along the previous one': [[0, 0], [4000, 0], [3000, 0], [0, 4000]],
  'a repeated vertex': [[0, 0], [4000, 0], [4000, 0], [0, 4000]],
  'zero area at decimal coordinates': [[0.1, 0.3], [0.2, 0.6], [0.3, 0.9]],
  'three identical vertices': [[5, 5], [5, 5], [5, 5]],
} as const;

// prettier-ignore
const COLLINEAR_OUTLINE = buildVertices([[0, 0], [2000, 0], [4000, 0], [0, 4000]]);

function buildRegularPolygon(vertexCount: number, radiusMm = 5000) {
  return Array.from({ length: vertexCount }, (_, vertexIndex) => ({
    xMm: radiusMm * Math.cos((2 * Math.PI * vertexIndex) / vertexCount),
    yMm: radiusMm * Math.sin((2 * Math.PI * vertexIndex) / vertexCount),
  }));
}

describe('validatePolygon', () => {
  it.each(Object.entries(OUTLINES))('rejects %s', (_, coordinates) => {
    expect(validatePolygon(buildVertices(coordinates))).toBe('edgesCross');
  });

  it('accepts collinear vertices', () => {
    expect(validatePolygon(COLLINEAR_OUTLINE)).toBeNull();
  });

  it.each([
    [2, 'tooFewVertices'],
    [3, null],
    [500, null],
    [501, 'tooManyVertices'],
  ])('reports %i vertices as %s', (vertexCount, expected) => {
    expect(validatePolygon(buildRegularPolygon(vertexCount))).toBe(expected);
  });

  it.each([
    [1_000_000, null],
    [1_000_001, 'edgeTooLong'],
  ])('reports a hexagon with sides of %i mm as %s', (lengthMm, expected) => {
    expect(validatePolygon(buildRegularPolygon(6, lengthMm))).toBe(expected);
  });
});

describe('findIntersectingEdges', () => {
  it('returns only the sides that cross', () => {
    const vertices = buildVertices(OUTLINES['crossing edges with a non-zero shoelace area']);
    expect(findIntersectingEdges(vertices)).toEqual([0, 2]);
  });

  it('returns nothing for a valid outline', () => {
    expect(findIntersectingEdges(COLLINEAR_OUTLINE)).toEqual([]);
  });

  it('returns nothing for a single line', () => {
    expect(findIntersectingEdges(COLLINEAR_OUTLINE.slice(0, 2))).toEqual([]);
  });
});
