import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { useLayoutSize } from '@/hooks/app/useLayoutSize';
import { usePalette } from '@/hooks/app/usePalette';
import type { Size } from '@/lib/drawing/viewport';

const DOT_SPACING_PX = 12;

/** One horizontal line per row of dots. The dash pattern turns the lines into dots. */
function createDotRows({ widthPx, heightPx }: Size): string {
  return Array.from(
    { length: Math.ceil(heightPx / DOT_SPACING_PX) },
    (_, rowIndex) => `M7 ${rowIndex * DOT_SPACING_PX + 7}H${widthPx}`,
  ).join('');
}

interface PlanSurfaceProps {
  className?: string;
  /** A fixed size, which saves measuring the view. */
  size?: Size;
  /** The spoken description. Without it the surface is decorative. */
  description?: string;
  /** Returns SVG elements. */
  children?: (size: Size) => ReactNode;
}

/** The dotted grid that plans are drawn on. */
export function PlanSurface({
  className,
  size: fixedSize,
  description,
  children,
}: PlanSurfaceProps) {
  const palette = usePalette();
  const { size: measuredSize, onLayout } = useLayoutSize();
  const size = fixedSize ?? measuredSize;
  const isDescribed = description !== undefined;
  return (
    <View
      accessible={isDescribed}
      role={isDescribed ? 'img' : undefined}
      aria-label={description}
      aria-hidden={!isDescribed}
      onLayout={fixedSize ? undefined : onLayout}
      style={fixedSize && { width: fixedSize.widthPx, height: fixedSize.heightPx }}
      className={mergeClassNames('overflow-hidden bg-surface', className)}
    >
      {size && (
        <Svg width={size.widthPx} height={size.heightPx} style={{ position: 'absolute' }}>
          <Path
            d={createDotRows(size)}
            fill="none"
            stroke={palette.grid}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeDasharray={[0.01, DOT_SPACING_PX]}
          />
          {children?.(size)}
        </Svg>
      )}
    </View>
  );
}
