import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { AppText, type Tone } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';

const LAYOUT_CLASSES = {
  start: 'max-w-full grow',
  end: 'max-w-full grow items-end',
  line: 'flex-row flex-wrap items-center justify-end gap-x-2',
};

export interface LabelledFigureProps extends ComponentProps<typeof Figure> {
  label: string;
  labelTone?: Tone;
  /** `line` puts the label beside the figure. The others put it above. */
  layout?: keyof typeof LAYOUT_CLASSES;
}

export function LabelledFigure({
  label,
  labelTone = 'muted',
  layout = 'start',
  ...figureProps
}: LabelledFigureProps) {
  return (
    <View accessible className={LAYOUT_CLASSES[layout]}>
      <AppText variant="caption" tone={labelTone} className={layout === 'line' ? 'grow' : 'grow-0'}>
        {label}
      </AppText>
      <Figure {...figureProps} />
    </View>
  );
}
