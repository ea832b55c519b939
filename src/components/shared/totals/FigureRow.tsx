import { View } from 'react-native';

import { useScaledWindowSize } from '@/hooks/app/useScreenSize';

import { LabelledFigure, type LabelledFigureProps } from './LabelledFigure';

const VALUE_CHARACTER_WIDTHS_PX = { small: 8, medium: 13, large: 16.5 };
const LABEL_CHARACTER_WIDTH_PX = 5.6;
const GAP_PX = 6;

function estimateFigureWidth({ label, value, unit, size = 'small' }: LabelledFigureProps): number {
  const unitWidthPx = unit === undefined ? 0 : (unit.length + 1) * LABEL_CHARACTER_WIDTH_PX;
  return Math.max(
    label.length * LABEL_CHARACTER_WIDTH_PX,
    value.length * VALUE_CHARACTER_WIDTHS_PX[size] + unitWidthPx,
  );
}

interface FigureRowProps {
  figures: readonly LabelledFigureProps[];
  /** The distance from each edge of the screen. */
  insetPx: number;
}

/** Figures side by side, or one per line when they would not fit. */
export function FigureRow({ figures, insetPx }: FigureRowProps) {
  const availableWidthPx = useScaledWindowSize().widthPx - 2 * insetPx;
  const requiredWidthPx = figures.reduce(
    (sum, figure) => sum + estimateFigureWidth(figure) + GAP_PX,
    -GAP_PX,
  );

  if (requiredWidthPx > availableWidthPx) {
    return (
      <View>
        {figures.map((figure, figureIndex) => (
          <LabelledFigure key={figureIndex} {...figure} layout="line" />
        ))}
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {figures.map((figure, figureIndex) => (
        <LabelledFigure
          key={figureIndex}
          {...figure}
          layout={figureIndex === figures.length - 1 ? 'end' : 'start'}
        />
      ))}
    </View>
  );
}
