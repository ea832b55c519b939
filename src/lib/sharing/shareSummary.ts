import { getEffectiveBuffer, getEffectivePrice, hasRoomPrice } from '@/lib/estimate/estimate';
import { listOtherBases, type Figures } from '@/lib/estimate/figures';
import type { Formatter } from '@/lib/format/formatter';
import { getSideLetter } from '@/lib/format/sideLetter';
import { calculateBounds, calculateEdgeLength, getEdges, getOutline } from '@/lib/geometry/outline';
import { i18n } from '@/locales/i18n';
import type { Pricing } from '@/types/project.types';
import type { Room, Vertex } from '@/types/room.types';
import type { ApiSchemas } from '@/types/share.types';

const VIEW_BOX_MARGIN_FRACTION = 0.06;

type RoomSummary = Omit<ApiSchemas['RoomSummary'], 'spaceTypeName'>;
type TotalsSummary = Omit<ApiSchemas['ShareSummary'], 'date' | 'roomCount' | 'rooms'>;

/** Rounding keeps out exponent notation, which the server refuses. */
const formatCoordinate = (valueMm: number) => String(Number(valueMm.toFixed(4)));

function formatOutline(vertices: readonly Vertex[]) {
  const { minXMm, minYMm, widthMm, heightMm } = calculateBounds(vertices);
  const marginMm = Math.max(widthMm, heightMm) * VIEW_BOX_MARGIN_FRACTION;
  return {
    outlinePoints: vertices
      .map(({ xMm, yMm }) => `${formatCoordinate(xMm - minXMm)},${formatCoordinate(yMm - minYMm)}`)
      .join(' '),
    viewBox: [-marginMm, -marginMm, widthMm + 2 * marginMm, heightMm + 2 * marginMm]
      .map(formatCoordinate)
      .join(' '),
  };
}

/** Returns the cost, or the basis area when nothing has a price. */
export function formatHeadline(pricing: Pricing, figures: Figures, formatter: Formatter): string {
  return figures.hasCost
    ? formatter.formatMoney(figures.cost, pricing.currency)
    : formatter.formatArea(figures.basisArea, pricing.displayUnit);
}

export function summarizeRoom(
  room: Room,
  pricing: Pricing,
  figures: Figures,
  formatter: Formatter,
): RoomSummary {
  const { formatLength, formatMoney, formatNumber, formatPrice } = formatter;
  const isPriced = hasRoomPrice(pricing, room);
  return {
    label: room.label,
    dimensions: formatter.formatDimensions(room, room.inputUnit),
    sideLengths: getEdges(room.vertices).map(
      (edge, sideIndex) =>
        `${getSideLetter(sideIndex)} ${formatLength(calculateEdgeLength(edge), room.inputUnit)}`,
    ),
    netArea: formatNumber(figures.areas.net),
    grossArea: formatNumber(figures.areas.gross),
    basisArea: formatNumber(figures.basisArea),
    buffer: formatter.formatPercent(getEffectiveBuffer(pricing, room)),
    quantity: formatNumber(figures.quantity),
    rate: isPriced ? formatPrice(getEffectivePrice(pricing, room), pricing.currency) : null,
    cost: isPriced ? formatMoney(figures.cost, pricing.currency) : null,
    ...formatOutline(getOutline(room)),
  };
}

export function summarizeTotals(
  pricing: Pricing,
  figures: Figures,
  { formatMoney, formatNumber, getAreaUnit }: Formatter,
): TotalsSummary {
  const { areaBasis, currency, displayUnit } = pricing;
  return {
    areaUnit: getAreaUnit(displayUnit),
    basisLabel: i18n.t(`basis.name.${areaBasis}`),
    basisArea: formatNumber(figures.basisArea),
    wasteArea: formatNumber(figures.wasteArea),
    quantity: formatNumber(figures.quantity),
    wasteFraction: figures.wasteFraction,
    cost: figures.hasCost ? formatMoney(figures.cost, currency) : null,
    wasteCost: Number(figures.wasteCost) > 0 ? formatMoney(figures.wasteCost, currency) : null,
    otherBases: listOtherBases(pricing).map((basis) => ({
      label: i18n.t(`basis.name.${basis}`),
      area: formatNumber(figures.areas[basis]),
    })),
  };
}
