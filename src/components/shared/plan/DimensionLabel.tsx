import { G, Path, Rect, Text } from 'react-native-svg';

import { usePalette } from '@/hooks/app/usePalette';
import type { ScreenPoint } from '@/lib/drawing/viewport';
import { estimateLabelWidth, LABEL_HEIGHT_PX } from '@/lib/plan/dimensionLayout';
import { FONT_FAMILIES, type Palette } from '@/theme/tokens';

const VARIANTS = {
  plain: { fill: 'card', border: 'border', text: 'foreground' },
  tinted: { fill: 'accentSurface', border: 'accent', text: 'accent' },
  active: { fill: 'accent', border: 'accent', text: 'onAccent' },
  waste: { fill: 'wasteSurface', border: 'wasteSurface', text: 'wasteText' },
} satisfies Record<string, Record<string, keyof Palette>>;

interface DimensionLabelProps {
  text: string;
  center: ScreenPoint;
  variant?: keyof typeof VARIANTS;
  angleDeg?: number;
  /** Draws a dimension line of this length behind the label. */
  lineLengthPx?: number;
}

/** A pill-shaped label, as an SVG group. */
export function DimensionLabel({
  text,
  center,
  variant = 'plain',
  angleDeg = 0,
  lineLengthPx,
}: DimensionLabelProps) {
  const palette = usePalette();
  const colors = VARIANTS[variant];
  const widthPx = estimateLabelWidth(text);
  return (
    <G transform={`translate(${center.xPx} ${center.yPx}) rotate(${angleDeg})`}>
      {lineLengthPx !== undefined && (
        <Path
          d={`M${-lineLengthPx / 2} -5v10m0 -5h${lineLengthPx}m0 -5v10`}
          fill="none"
          stroke={variant === 'active' ? palette.accent : palette.muted}
        />
      )}
      <Rect
        x={-widthPx / 2}
        y={-LABEL_HEIGHT_PX / 2}
        width={widthPx}
        height={LABEL_HEIGHT_PX}
        rx={LABEL_HEIGHT_PX / 2}
        fill={palette[colors.fill]}
        stroke={palette[colors.border]}
      />
      <Text
        y={4.5}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={13}
        fill={palette[colors.text]}
      >
        {text}
      </Text>
    </G>
  );
}
