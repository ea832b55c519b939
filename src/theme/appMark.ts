import { PALETTES } from './tokens';

const { accent, totalsText, totalsWaste } = PALETTES.light;

/** The logo on a 100 × 100 canvas: an L-shaped room with a plus in its notch. */
export const APP_MARK = {
  backgroundColor: accent,
  paths: [
    {
      d: 'M24 24H76V50H50V76H24Z',
      fill: totalsText,
      fillOpacity: 0.2,
      stroke: totalsText,
      strokeWidth: 6,
    },
    { d: 'M69 61V77M61 69H77', fill: 'none', fillOpacity: 0, stroke: totalsWaste, strokeWidth: 6 },
  ],
};
