import Constants from 'expo-constants';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import FileUp from 'lucide-react-native/icons/file-up';
import Moon from 'lucide-react-native/icons/moon';
import Percent from 'lucide-react-native/icons/percent';
import Ruler from 'lucide-react-native/icons/ruler';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Sun from 'lucide-react-native/icons/sun';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountSection } from '@/components/feature/sharing/AccountSection';
import { AppMark } from '@/components/shared/AppMark';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenScroll } from '@/components/shared/ScreenScroll';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, SectionTitle } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useCsvExport } from '@/hooks/csv/useCsvExport';
import { useSettings } from '@/hooks/settings/useSettings';
import { useSpaceTypes } from '@/hooks/space-types/useSpaceTypes';
import { groupSpaceTypes } from '@/lib/settings/spaceTypes';
import { APPEARANCES } from '@/types/settings.types';

import { DefaultSheet, type DefaultKind } from './DefaultSheet';

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'spaceTypes']);
  const { formatPercent } = useFormatter();
  const { settings, isUnreadable, reloadSettings, updateSettings } = useSettings();
  const { customTypes } = groupSpaceTypes(useSpaceTypes().spaceTypes.values());
  const { exportAllProjects } = useCsvExport();
  const [sheet, setSheet] = useState<DefaultKind | null>(null);

  const defaultRows = [
    {
      kind: 'unit',
      icon: Ruler,
      label: t('unit'),
      value: t(`common:units.name.${settings.defaultUnit}`),
    },
    {
      kind: 'currency',
      icon: Coins,
      label: t('common:fields.currency'),
      value: settings.defaultCurrency,
    },
    {
      kind: 'buffer',
      icon: Percent,
      label: t('common:buffer.shortLabel'),
      value: formatPercent(settings.defaultBufferPct),
    },
    {
      kind: 'basis',
      icon: SquareDashed,
      label: t('common:basis.label'),
      value: t(`common:basis.name.${settings.defaultAreaBasis}`),
    },
    {
      kind: 'loadFactor',
      icon: Building,
      label: t('common:basis.loadFactor'),
      value: formatPercent(settings.defaultLoadFactorPct),
    },
  ] as const;

  return (
    <>
      <Screen header={<ScreenHeader title={t('title')} />}>
        <ScreenScroll className="gap-5">
          {isUnreadable && (
            <Banner
              tint="danger"
              title={t('unreadableTitle')}
              message={t('unreadableMessage')}
              actions={[{ label: t('common:actions.tryAgain'), onPress: reloadSettings }]}
            />
          )}
          <ListGroup title={t('defaults')} note={t('defaultsNote')}>
            {defaultRows.map(({ kind, ...row }) => (
              <ListRow key={kind} {...row} hasChevron onPress={() => setSheet(kind)} />
            ))}
          </ListGroup>
          <ListGroup>
            <ListRow
              icon={Tag}
              label={t('spaceTypes:title')}
              value={t('presetCount', { count: customTypes.length })}
              hasChevron
              onPress={() => router.navigate('/space-types')}
            />
            <ListRow
              icon={FileUp}
              label={t('exportAll')}
              description={t('exportAllDescription')}
              onPress={exportAllProjects}
            />
          </ListGroup>
          <View className="gap-2.5">
            <SectionTitle title={t('appearance.title')} />
            <SegmentedControl
              label={t('appearance.title')}
              options={APPEARANCES.map((value) => ({
                value,
                label: t(`appearance.${value}`),
                icon: APPEARANCE_ICONS[value],
              }))}
              value={settings.appearance}
              onChange={(appearance) => void updateSettings({ appearance })}
            />
          </View>
          <AccountSection />
          <View className="flex-row items-center justify-center gap-2">
            <AppMark sizePx={24} />
            <AppText variant="small" tone="muted">
              {t('version', { version: Constants.expoConfig?.version ?? '' })}
            </AppText>
          </View>
        </ScreenScroll>
      </Screen>
      {sheet && <DefaultSheet kind={sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
