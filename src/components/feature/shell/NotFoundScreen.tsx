import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { StatusMessage } from '@/components/shared/StatusMessage';
import { Button } from '@/components/ui/Button';
import { openProjectList } from '@/hooks/app/navigation';

export function NotFoundScreen({ subject = 'page' }: { subject?: 'page' | 'project' | 'room' }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <StatusMessage
        icon={MapPinOff}
        title={t(`notFound.${subject}.title`)}
        message={t(`notFound.${subject}.message`)}
      >
        <Button label={t('actions.goToProjects')} onPress={openProjectList} />
      </StatusMessage>
    </Screen>
  );
}
