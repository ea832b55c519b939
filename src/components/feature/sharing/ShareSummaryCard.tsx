import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomStrip } from '@/components/shared/plan/RoomStrip';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsShortScreen } from '@/hooks/app/useScreenSize';
import { formatSharedAt } from '@/lib/sharing/shareDates';
import type { ProjectContents } from '@/types/project.types';

interface ShareSummaryCardProps extends ProjectContents {
  total: string;
}

export function ShareSummaryCard({ project, rooms, total }: ShareSummaryCardProps) {
  const { t } = useTranslation('sharing');
  const { languageTag } = useFormatter().locale;
  const isShortScreen = useIsShortScreen();
  // On a short screen, the link and its buttons need the space.
  const hasPlans = !isShortScreen || project.sharedAt === null;
  return (
    <Panel>
      {hasPlans && <RoomStrip rooms={rooms} className={isShortScreen ? 'h-18' : 'h-32'} />}
      <View className="gap-2 px-4 py-3.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="heading" className="max-w-full">
            {project.name}
          </AppText>
          <AppText variant="heading" tone="accent" className="max-w-full">
            {total}
          </AppText>
        </View>
        <View className="flex-row">
          {project.sharedAt === null ? (
            <Tag label={t('status.notShared')} icon={Lock} tint="neutral" />
          ) : (
            <Tag label={formatSharedAt(project.sharedAt, languageTag)} icon={Link} />
          )}
        </View>
      </View>
    </Panel>
  );
}
