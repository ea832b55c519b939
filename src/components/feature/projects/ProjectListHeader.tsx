import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import FileDown from 'lucide-react-native/icons/file-down';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

export function ProjectListHeader({ projectCount }: { projectCount: number }) {
  const { t } = useTranslation(['projects', 'common']);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 pb-2.5 pt-2">
      <View>
        <AppText role="heading" variant="display">
          {t('list.title')}
        </AppText>
        <AppText variant="small" tone="muted">
          {projectCount === 0 ? t('common:appName') : t('list.count', { count: projectCount })}
        </AppText>
      </View>
      <View className="flex-row gap-2">
        <IconButton
          icon={FileDown}
          label={t('list.import')}
          onPress={() => router.navigate('/import')}
        />
        <IconButton
          icon={Settings}
          label={t('list.settings')}
          onPress={() => router.navigate('/settings')}
        />
        <IconButton
          icon={Calculator}
          label={t('list.calculator')}
          variant="tinted"
          onPress={() => router.navigate('/calculator')}
        />
      </View>
    </View>
  );
}
