import { G, Path, Rect } from 'react-native-svg';

import { PlanSurface } from '@/components/shared/plan/PlanSurface';
import { useIsShortScreen } from '@/hooks/app/useScreenSize';
import { usePalette } from '@/hooks/app/usePalette';

const SHEET_FRAME = { transform: 'translate(-124 -40)', width: 96, height: 80, rx: 10 };

/** A spreadsheet, an arrow and a room, drawn around the origin. */
export function ImportIllustration() {
  const palette = usePalette();
  return (
    <PlanSurface className={useIsShortScreen() ? 'h-28 rounded-sheet' : 'h-36 rounded-sheet'}>
      {({ widthPx, heightPx }) => (
        <G transform={`translate(${widthPx / 2} ${heightPx / 2})`} fill="none">
          <Rect {...SHEET_FRAME} fill={palette.card} />
          <Path d="M-124 0h96M-124 20h96M-92 -20v60M-60 -20v60" stroke={palette.sharedWall} />
          <Path
            d="M-124 -20v-10a10 10 0 0 1 10 -10h76a10 10 0 0 1 10 10v10z"
            fill={palette.accent}
          />
          <G stroke={palette.accent} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
            <Rect {...SHEET_FRAME} />
            <Path d="M-12 0h24M4 -8l8 8l-8 8" />
          </G>
          <Path
            d="M28 -39h96v48h-38v30h-58z"
            fill={palette.floor}
            stroke={palette.wall}
            strokeWidth={4}
          />
        </G>
      )}
    </PlanSurface>
  );
}
