import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';

interface ToolTileProps {
  label: string;
  accessibleLabel?: string;
  isDisabled?: boolean;
  onPress: () => void;
  /** The picture above the label. */
  children: ReactNode;
}

export function ToolTile({
  label,
  accessibleLabel = label,
  isDisabled,
  onPress,
  children,
}: ToolTileProps) {
  return (
    <Touchable
      label={accessibleLabel}
      disabled={isDisabled}
      onPress={onPress}
      className="grow items-center gap-0.5 rounded-control border border-border bg-card px-0.5 py-2"
    >
      <View aria-hidden className="min-h-8 min-w-11 grow items-center justify-center">
        {children}
      </View>
      <AppText variant="caption">{label}</AppText>
    </Touchable>
  );
}
