import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface EstimateLinesProps {
  name: string;
  cost: string;
  details: string;
  isCompact?: boolean;
}

/** The text of a project or room in the preview. The cost wraps below a long name. */
export function EstimateLines({ name, cost, details, isCompact = false }: EstimateLinesProps) {
  const variant = isCompact ? 'label' : 'heading';
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant={variant} className="max-w-full">
          {name}
        </AppText>
        <AppText variant={variant} className="max-w-full">
          {cost}
        </AppText>
      </View>
      <AppText variant={isCompact ? 'note' : 'small'} tone="muted">
        {details}
      </AppText>
    </View>
  );
}
