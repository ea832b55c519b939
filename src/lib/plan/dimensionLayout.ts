import {
  areBoxesOverlapping,
  toScreenPoint,
  type Box,
  type ScreenPoint,
  type Viewport,
} from '@/lib/drawing/viewport';
import { getCyclicItem } from '@/lib/geometry/cyclic';
import {
  calculateEdgeLength,
  calculateMidpoint,
  calculateOutwardNormals,
  getEdge,
  translateVertex,
} from '@/lib/geometry/outline';
import type { Vertex } from '@/types/room.types';

export const LABEL_HEIGHT_PX = 24;
const CHARACTER_WIDTH_PX = 8;
const NARROW_CHARACTER_WIDTH_PX = 4.5;
const NARROW_CHARACTER = /[ .,·1fit]/g;
const LABEL_PADDING_PX = 18;
/** From the outer face of a wall to the centre of its label. */
const LABEL_OFFSET_PX = 18;
/** The space that labels need around a plan. */
export const LABEL_MARGIN_PX = LABEL_OFFSET_PX + LABEL_HEIGHT_PX / 2 + 5;

export interface Dimension {
  sideIndex: number;
  text: string;
  /** Shown upright when `text` does not fit. */
  shortText?: string;
  isActive: boolean;
}

interface PositionedDimension extends Dimension {
  center: ScreenPoint;
  /** From -90 up to 90, so that text is never upside down. */
  angleDeg: number;
  edgeLengthPx: number;
}

/** SVG text cannot be measured before it is drawn. */
export function estimateLabelWidth(text: string): number {
  const narrowCount = text.match(NARROW_CHARACTER)?.length ?? 0;
  return (
    (text.length - narrowCount) * CHARACTER_WIDTH_PX +
    narrowCount * NARROW_CHARACTER_WIDTH_PX +
    LABEL_PADDING_PX
  );
}

function calculateBoundingBox({ text, center, angleDeg }: PositionedDimension): Box {
  const cosine = Math.abs(Math.cos((angleDeg * Math.PI) / 180));
  const sine = Math.abs(Math.sin((angleDeg * Math.PI) / 180));
  const widthPx = estimateLabelWidth(text);
  return {
    center,
    widthPx: widthPx * cosine + LABEL_HEIGHT_PX * sine,
    heightPx: widthPx * sine + LABEL_HEIGHT_PX * cosine,
  };
}

/** Positions each label outside its side and parallel to it. `thicknessesMm` is indexed by side. */
export function positionDimensions(
  dimensions: readonly Dimension[],
  vertices: readonly Vertex[],
  thicknessesMm: readonly number[],
  viewport: Viewport,
): PositionedDimension[] {
  const normals = calculateOutwardNormals(vertices);
  return dimensions.map((dimension) => {
    const { sideIndex } = dimension;
    const edge = getEdge(vertices, sideIndex);
    const offsetMm = (thicknessesMm[sideIndex] ?? 0) + LABEL_OFFSET_PX / viewport.pixelsPerMm;
    const center = translateVertex(
      calculateMidpoint(edge),
      getCyclicItem(normals, sideIndex),
      offsetMm,
    );
    const directionRad = Math.atan2(edge.end.yMm - edge.start.yMm, edge.end.xMm - edge.start.xMm);
    return {
      ...dimension,
      center: toScreenPoint(viewport, center),
      angleDeg: (((directionRad * 180) / Math.PI + 270) % 180) - 90,
      edgeLengthPx: calculateEdgeLength(edge) * viewport.pixelsPerMm,
    };
  });
}

const fitsEdge = ({ text, edgeLengthPx }: PositionedDimension) =>
  estimateLabelWidth(text) <= edgeLengthPx;

function shortenToFit(dimension: PositionedDimension): PositionedDimension {
  if (dimension.shortText === undefined || fitsEdge(dimension)) return dimension;
  return { ...dimension, text: dimension.shortText, angleDeg: 0 };
}

/** Drops labels that are longer than their side or overlap another. An active label stays. */
export function selectFittingDimensions(
  dimensions: readonly PositionedDimension[],
): PositionedDimension[] {
  const candidates = dimensions.map(shortenToFit);
  const selected = candidates.filter(({ isActive }) => isActive);
  for (const dimension of candidates) {
    if (dimension.isActive || !fitsEdge(dimension)) continue;
    const box = calculateBoundingBox(dimension);
    const isOverlapping = selected.some((other) =>
      areBoxesOverlapping(box, calculateBoundingBox(other)),
    );
    if (!isOverlapping) selected.push(dimension);
  }
  return selected;
}
