import { useLocalSearchParams } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileX from 'lucide-react-native/icons/file-x';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenScroll } from '@/components/shared/ScreenScroll';
import { StatusMessage } from '@/components/shared/StatusMessage';
import { Button } from '@/components/ui/Button';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { openProjectList } from '@/hooks/app/navigation';
import { useSharedEstimate } from '@/hooks/sharing/useSharedEstimate';

import { SharedEstimateView } from './SharedEstimateView';

const PROBLEMS = {
  revoked: { icon: Unlink, canRetry: false },
  notFound: { icon: SearchX, canRetry: false },
  newerVersion: { icon: CircleArrowUp, canRetry: false },
  invalidPayload: { icon: FileX, canRetry: false },
  connection: { icon: WifiOff, canRetry: true },
  server: { icon: CloudAlert, canRetry: true },
};

export function ViewerScreen() {
  const { t } = useTranslation(['sharing', 'common']);
  const { shareId } = useLocalSearchParams<{ shareId: string }>();
  const { result, reloadEstimate } = useSharedEstimate(shareId);

  if (result.status === 'ready') return <SharedEstimateView {...result} />;
  if (result.status === 'loading') {
    return (
      <Screen header={<ScreenHeader exit="close" title={t('viewer.title')} />}>
        <ScreenScroll>
          <View className="h-44 rounded-totals bg-surface" />
          <PlaceholderCard />
          <PlaceholderCard />
        </ScreenScroll>
      </Screen>
    );
  }

  const { icon, canRetry } = PROBLEMS[result.status];
  return (
    <Screen header={<ScreenHeader exit="close" />}>
      <StatusMessage
        icon={icon}
        isError={canRetry}
        title={t(`viewer.problem.${result.status}.title`)}
        message={t(`viewer.problem.${result.status}.message`)}
      >
        {canRetry && <Button label={t('common:actions.tryAgain')} onPress={reloadEstimate} />}
        <Button
          label={t('common:actions.goToProjects')}
          variant={canRetry ? 'secondary' : 'primary'}
          onPress={openProjectList}
        />
      </StatusMessage>
    </Screen>
  );
}
