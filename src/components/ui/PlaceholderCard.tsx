import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel } from './Panel';

/** The shape of a room card, shown while its data loads. */
export function PlaceholderCard() {
  const { t } = useTranslation();
  return (
    <Panel
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="flex-row items-center gap-3 p-3"
    >
      <View className="h-19 w-19 rounded-control bg-surface" />
      <View className="flex-1 gap-3">
        <View className="h-4 w-3/5 rounded-full bg-border" />
        <View className="h-3 w-2/5 rounded-full bg-surface" />
        <View className="h-3 w-4/5 rounded-full bg-surface" />
      </View>
    </Panel>
  );
}
