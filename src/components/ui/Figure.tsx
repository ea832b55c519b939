import { AppText, type Tone } from './AppText';

/** A figure takes the first size whose `maxLength` it fits, and the heading size after that. */
const SIZE_STEPS = {
  large: [
    { maxLength: 10, className: 'text-4xl' },
    { maxLength: 12, className: 'text-2xl' },
    { maxLength: 18, className: 'text-xl' },
  ],
  medium: [
    { maxLength: 10, className: 'text-2xl' },
    { maxLength: 13, className: 'text-xl' },
  ],
  small: [{ maxLength: Infinity, className: 'text-base' }],
};

interface FigureProps {
  value: string;
  unit?: string;
  size?: keyof typeof SIZE_STEPS;
  tone?: Tone;
  testID?: string;
}

/** A number with an optional smaller unit. It shrinks, then wraps, and is never cut off. */
export function Figure({ value, unit, size = 'small', tone, testID }: FigureProps) {
  const step = SIZE_STEPS[size].find(({ maxLength }) => value.length <= maxLength);
  return (
    <AppText
      variant="heading"
      tone={tone}
      className={`max-w-full ${step?.className ?? ''}`}
      testID={testID}
    >
      {value}
      {unit !== undefined && (
        <AppText variant={size === 'small' ? 'caption' : 'label'} tone={tone}>
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}
