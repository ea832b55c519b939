import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

/** The bordered, rounded container of cards and grouped lists. */
export function Panel({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClassNames(
        'overflow-hidden rounded-card border border-border bg-card',
        className,
      )}
      {...props}
    />
  );
}
