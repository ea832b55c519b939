import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { AppText, type Tone } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';

interface LabelledFigureProps extends ComponentProps<typeof Figure> {
  label: string;
  labelTone?: Tone;
  isEndAligned?: boolean;
}

export function LabelledFigure({
  label,
  labelTone = 'muted',
  isEndAligned = false,
  ...figureProps
}: LabelledFigureProps) {
  return (
    <View accessible className={isEndAligned ? 'max-w-full grow items-end' : 'max-w-full grow'}>
      <AppText variant="caption" tone={labelTone}>
        {label}
      </AppText>
      <Figure {...figureProps} />
    </View>
  );
}
