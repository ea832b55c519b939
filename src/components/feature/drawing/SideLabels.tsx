import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { DimensionLabel } from '@/components/shared/plan/DimensionLabel';
import { usePalette } from '@/hooks/app/usePalette';
import { useSideLabelFormat } from '@/hooks/drawing/useSideLabelFormat';
import { getVisibleDrawing, type EditorState } from '@/lib/drawing/editorState';
import { layoutSideLabels } from '@/lib/drawing/sideLabels';

interface SideLabelProps {
  text: string;
  xPx: number;
  yPx: number;
  widthPx: number;
  isTyped: boolean;
  isEdited: boolean;
}

/** Takes primitive props, so that a drag re-renders only the labels that it changes. */
const SideLabel = memo(function SideLabel({
  text,
  xPx,
  yPx,
  widthPx,
  isTyped,
  isEdited,
}: SideLabelProps) {
  const palette = usePalette();
  const center = { xPx, yPx };
  if (isEdited || !isTyped) {
    return <DimensionLabel text={text} center={center} variant={isEdited ? 'active' : 'plain'} />;
  }
  return (
    <G testID="typed-side-label">
      <DimensionLabel text={text} center={center} variant="tinted" />
      <G transform={`translate(${xPx + widthPx / 2 - 5} ${yPx - 11})`}>
        <Circle r={6} fill={palette.accent} />
        <Path
          d="M-2.6 0l1.8 2l3.4 -3.8"
          fill="none"
          stroke={palette.onAccent}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </G>
  );
});

export function SideLabels({ state }: { state: EditorState }) {
  const formatLabel = useSideLabelFormat(state.unit);
  const { typedSideIndexes } = getVisibleDrawing(state);
  return layoutSideLabels(state, formatLabel).map(({ sideIndex, text, center, widthPx }) => (
    <SideLabel
      key={sideIndex}
      text={text}
      {...center}
      widthPx={widthPx}
      isTyped={typedSideIndexes.includes(sideIndex)}
      isEdited={state.lengthEntry?.sideIndex === sideIndex}
    />
  ));
}
