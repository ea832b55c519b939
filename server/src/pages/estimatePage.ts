import type { SharePayload } from '../shares/share.schemas.js';
import { createShareLink } from '../shares/shareLink.js';
import type { ShareSummary } from '../shares/summary.schemas.js';
import { templates } from '../templates.js';
import { layOutSideMarkers, parseSideLength } from './sideMarkers.js';

const LONG_TITLE_LENGTH = 30;
const LONG_HEADLINE_LENGTH = 13;
const LONG_AREA_LENGTH = 9;
const BAR_GAP_PCT = 1;
const MIN_SEGMENT_PCT = 2;

function describeBasis({ areaBasis, loadFactorPct }: SharePayload['project']): string {
  return {
    net: '(usable, carpet) is the floor inside the walls',
    gross: '(built-up) is the floor plus its walls',
    loaded: `(super built-up, rentable) is the gross area plus ${loadFactorPct}% for common areas`,
  }[areaBasis];
}

function createHeadline({ cost, basisArea, areaUnit, basisLabel }: ShareSummary) {
  if (cost !== null) return { label: 'Estimated cost', figure: cost, unit: null };
  return { label: `${basisLabel} area`, figure: basisArea, unit: areaUnit };
}

function createTotalsNotes({ otherBases, areaUnit, wasteFraction, wasteCost }: ShareSummary) {
  const notes = otherBases.map(({ label, area }) => `${label} ${area} ${areaUnit}`);
  if (wasteFraction > 0 && wasteCost !== null) notes.push(`Includes ${wasteCost} waste`);
  return notes;
}

/** Returns the bar's segments, positioned in percent of its width. Each stays wide enough to see. */
function layOutBarSegments(wasteFraction: number) {
  if (wasteFraction === 0) return [{ kind: 'area', x: 0, width: 100 }];

  const maxWastePct = 100 - BAR_GAP_PCT - MIN_SEGMENT_PCT;
  const wastePct = Math.min(
    Math.max(Math.round(wasteFraction * 100), MIN_SEGMENT_PCT),
    maxWastePct,
  );
  return [
    { kind: 'area', x: 0, width: 100 - wastePct - BAR_GAP_PCT },
    { kind: 'waste', x: 100 - wastePct, width: wastePct },
  ];
}

export function renderEstimatePage(
  { project, summary }: SharePayload,
  shareId: string,
  publicUrl: string,
): string {
  const headline = createHeadline(summary);

  return templates.render('pages/estimate', {
    title: project.name,
    // Messaging apps keep a link preview after an update or a revocation, so it holds no price.
    description: `Estimate · ${summary.roomCount} · ${summary.date}`,
    publicUrl,
    pageUrl: createShareLink(publicUrl, shareId).url,
    appUrl: `floorsum://s/${shareId}`,
    summary,
    headline,
    hasLongTitle: project.name.length >= LONG_TITLE_LENGTH,
    hasLongHeadline: headline.figure.length >= LONG_HEADLINE_LENGTH,
    hasLongAreas: summary.quantity.length >= LONG_AREA_LENGTH,
    hasWaste: summary.wasteFraction > 0,
    hasPrices: summary.cost !== null,
    totalsNotes: createTotalsNotes(summary),
    barSegments: layOutBarSegments(summary.wasteFraction),
    basisDescription: describeBasis(project),
    rooms: summary.rooms.map((room) => ({
      ...room,
      sides: room.sideLengths.map(parseSideLength),
      sideMarkers: layOutSideMarkers(room),
    })),
  });
}
