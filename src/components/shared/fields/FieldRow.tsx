import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useScaledWindowSize } from '@/hooks/app/useScreenSize';

const MIN_ROW_WIDTH_PX = 300;

/** Fields side by side in equal columns, or stacked when the screen is too narrow for that. */
export function FieldRow({
  isStacked = false,
  children,
}: {
  isStacked?: boolean;
  children: ReactNode;
}) {
  const isColumn = useScaledWindowSize().widthPx < MIN_ROW_WIDTH_PX || isStacked;
  return (
    <View className={isColumn ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(children, (field) => (
        <View className={isColumn ? 'flex-none' : 'flex-1'}>{field}</View>
      ))}
    </View>
  );
}
