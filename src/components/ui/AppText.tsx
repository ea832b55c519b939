import { Text, type TextProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

export const MAX_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  display: 'font-title text-3xl',
  title: 'font-title text-xl',
  heading: 'font-title text-lg',
  strong: 'font-label text-base',
  label: 'font-label text-sm',
  caption: 'font-label text-xs',
  body: 'font-body text-base',
  small: 'font-body text-sm',
  note: 'font-body text-xs',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  wasteText: 'text-wasteText',
  danger: 'text-danger',
  totalsText: 'text-totalsText',
  totalsLabel: 'text-totalsLabel',
  totalsArea: 'text-totalsArea',
  totalsWasteText: 'text-totalsWasteText',
  totalsEnd: 'text-totalsEnd',
};

/** A palette colour for text and icons. */
export type Tone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'foreground',
  className,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      {...props}
    />
  );
}
