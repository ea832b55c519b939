import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { ProjectLoader } from '@/components/feature/projects/ProjectLoader';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenScroll } from '@/components/shared/ScreenScroll';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsShortScreen } from '@/hooks/app/useScreenSize';
import type { ProjectDetails } from '@/hooks/projects/useProject';
import { useShareActions } from '@/hooks/sharing/useShareActions';
import { formatHeadline } from '@/lib/sharing/shareSummary';

import { LinkPanel } from './LinkPanel';
import { ShareFooter } from './ShareFooter';
import { ShareNotes } from './ShareNotes';
import { ShareSummaryCard } from './ShareSummaryCard';

function LoadedShareScreen({ details: { project, rooms, figures } }: { details: ProjectDetails }) {
  const { t } = useTranslation('sharing');
  const formatter = useFormatter();
  const isShortScreen = useIsShortScreen();
  const actions = useShareActions(project);
  const { shareUrl, sharedTotal } = project;
  const total = formatHeadline(project, figures, formatter);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={project.name} />}
      footer={<ShareFooter isShared={shareUrl !== null} actions={actions} />}
      hasFooterBorder={isShortScreen}
    >
      <ScreenScroll>
        <ShareSummaryCard project={project} rooms={rooms} total={total} />
        {actions.isOutdated && (
          <Banner
            tint="waste"
            title={t('changed.title')}
            message={
              sharedTotal === total
                ? t('changed.sameTotal')
                : t('changed.differentTotal', { sharedTotal, total })
            }
            actions={[{ label: t('actions.update'), onPress: () => actions.runCommand('update') }]}
          />
        )}
        {shareUrl === null ? (
          <ListGroup>
            <ListRow icon={Globe} label={t('benefits.browser')} />
            <ListRow icon={Eye} label={t('benefits.contents')} />
            <ListRow icon={Unlink} label={t('benefits.revocation')} />
          </ListGroup>
        ) : (
          <LinkPanel url={shareUrl} actions={actions} />
        )}
        <ShareNotes isShared={shareUrl !== null} actions={actions} />
      </ScreenScroll>
    </Screen>
  );
}

export function ShareScreen() {
  return <ProjectLoader>{(details) => <LoadedShareScreen details={details} />}</ProjectLoader>;
}
