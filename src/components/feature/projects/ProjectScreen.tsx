import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayUnitSheet } from '@/components/shared/DisplayUnitPicker';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { getSharePath } from '@/hooks/app/navigation';
import type { ProjectDetails } from '@/hooks/projects/useProject';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { getShareStatus } from '@/lib/projects/shareStatus';
import type { ProjectFields } from '@/types/project.types';
import type { Room } from '@/types/room.types';

import { AddWallsSheet } from './AddWallsSheet';
import { AreaBasisSheet } from './AreaBasisSheet';
import { BufferSheet } from './BufferSheet';
import { ProjectBody } from './ProjectBody';
import { ProjectChips, type PricingSheet } from './ProjectChips';
import { ProjectFormSheet } from './ProjectFormSheet';
import { ProjectLoader } from './ProjectLoader';
import { ProjectMenu } from './ProjectMenu';
import { RoomMenu } from './RoomMenu';

function LoadedProjectScreen({ details }: { details: ProjectDetails }) {
  const { t } = useTranslation(['projects', 'common']);
  const { updateProject } = useProjectActions();
  const [sheet, setSheet] = useState<PricingSheet | 'walls' | 'menu' | 'edit' | null>(null);
  const [menuRoom, setMenuRoom] = useState<Room | null>(null);
  const [totalsHeightPx, setTotalsHeightPx] = useState(0);
  const { project } = details;
  const rooms = t('common:roomCount', { count: details.rooms.length });
  const closeSheet = () => setSheet(null);
  const saveChanges = (changes: Partial<ProjectFields>) => updateProject(project.id, changes);

  const header = (
    <>
      <ScreenHeader
        title={project.name}
        subtitle={t(
          getShareStatus(project) === 'shared' ? 'project.savedAndShared' : 'project.saved',
          { rooms },
        )}
      >
        <IconButton
          icon={Share}
          label={t('project.share')}
          onPress={() => router.navigate(getSharePath(project.id))}
        />
        <IconButton icon={Ellipsis} label={t('project.more')} onPress={() => setSheet('menu')} />
      </ScreenHeader>
      <ProjectChips pricing={project} onOpen={setSheet} />
    </>
  );

  return (
    <>
      <Screen header={header} toastOffsetPx={totalsHeightPx + 10}>
        <ProjectBody
          details={details}
          totalsHeightPx={totalsHeightPx}
          onTotalsHeightChange={setTotalsHeightPx}
          onOpenSheet={setSheet}
          onOpenRoomMenu={setMenuRoom}
        />
      </Screen>
      {sheet === 'unit' && (
        <DisplayUnitSheet
          unit={project.displayUnit}
          onSelect={(displayUnit) => saveChanges({ displayUnit })}
          onClose={closeSheet}
        />
      )}
      {(sheet === 'price' || sheet === 'edit') && (
        <ProjectFormSheet mode={sheet} fields={project} onSave={saveChanges} onClose={closeSheet} />
      )}
      {sheet === 'buffer' && (
        <BufferSheet details={details} onSave={saveChanges} onClose={closeSheet} />
      )}
      {sheet === 'basis' && (
        <AreaBasisSheet details={details} onSave={saveChanges} onClose={closeSheet} />
      )}
      {sheet === 'walls' && <AddWallsSheet contents={details} onClose={closeSheet} />}
      {sheet === 'menu' && (
        <ProjectMenu
          project={project}
          origin="project"
          onEdit={() => setSheet('edit')}
          onClose={closeSheet}
        />
      )}
      {menuRoom && (
        <RoomMenu contents={details} room={menuRoom} onClose={() => setMenuRoom(null)} />
      )}
    </>
  );
}

export function ProjectScreen() {
  return <ProjectLoader>{(details) => <LoadedProjectScreen details={details} />}</ProjectLoader>;
}
