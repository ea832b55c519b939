import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanSurface } from '@/components/shared/plan/PlanSurface';
import { RoomThumbnail } from '@/components/shared/plan/RoomThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { ProjectPreview } from '@/lib/csv/csvImport.types';
import { calculateRoomEstimate, type Estimate } from '@/lib/estimate/estimate';
import { calculateFigures } from '@/lib/estimate/figures';
import type { Project } from '@/types/project.types';
import type { Room } from '@/types/room.types';
import type { Unit } from '@/types/value.types';

import { EstimateLines } from './EstimateLines';

const PROJECT_THUMBNAIL_PX = 56;
const ROOM_THUMBNAIL_PX = 44;
const PROJECT_ROW_CLASS_NAME = 'flex-row items-center gap-3 p-3';

function useEstimateText(project: Project, estimate: Estimate, description: string) {
  const { formatArea, formatMoney } = useFormatter();
  const { basisArea, cost, hasCost } = calculateFigures(project, estimate);
  return {
    cost: hasCost ? formatMoney(cost, project.currency) : '',
    details: `${description} · ${formatArea(basisArea, project.displayUnit)}`,
  };
}

interface ProjectPreviewRowProps {
  entry: ProjectPreview;
  isExpanded: boolean;
  onToggle: () => void;
  onChoosePriceUnit: (unit: Unit) => void;
}

export function ProjectPreviewRow({
  entry,
  isExpanded,
  onToggle,
  onChoosePriceUnit,
}: ProjectPreviewRowProps) {
  const { t } = useTranslation(['csv', 'common']);
  const { getAreaUnit } = useFormatter();
  const { project, rooms, estimate, priceUnitOptions } = entry;
  const text = useEstimateText(project, estimate, t('common:roomCount', { count: rooms.length }));
  const [firstRoom] = rooms;
  return (
    <>
      {firstRoom ? (
        <Touchable
          label={[project.name, text.cost, text.details].filter(Boolean).join(', ')}
          aria-expanded={isExpanded}
          className={PROJECT_ROW_CLASS_NAME}
          onPress={onToggle}
        >
          <RoomThumbnail shape={firstRoom} sizePx={PROJECT_THUMBNAIL_PX} />
          <EstimateLines name={project.name} {...text} />
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" sizePx={18} />
        </Touchable>
      ) : (
        <View accessible className={PROJECT_ROW_CLASS_NAME}>
          <PlanSurface
            size={{ widthPx: PROJECT_THUMBNAIL_PX, heightPx: PROJECT_THUMBNAIL_PX }}
            className="rounded-control"
          />
          <EstimateLines name={project.name} cost="" details={t('common:plan.noRooms')} />
        </View>
      )}
      {priceUnitOptions.length > 0 && (
        <View className="gap-1.5 px-3 pb-3">
          <AppText variant="caption" tone="muted">
            {t('preview.priceUnit')}
          </AppText>
          <SegmentedControl
            label={t('preview.priceUnit')}
            options={priceUnitOptions.map((unit) => ({ value: unit, label: getAreaUnit(unit) }))}
            value={project.priceUnit}
            onChange={onChoosePriceUnit}
          />
        </View>
      )}
    </>
  );
}

export function RoomPreviewRow({ project, room }: { project: Project; room: Room }) {
  const dimensions = useFormatter().formatDimensions(room, room.inputUnit);
  const text = useEstimateText(project, calculateRoomEstimate(project, room), dimensions);
  return (
    <View accessible className="flex-row items-center gap-3 pb-3 pl-6 pr-10.5">
      <RoomThumbnail shape={room} sizePx={ROOM_THUMBNAIL_PX} />
      <EstimateLines isCompact name={room.label} {...text} />
    </View>
  );
}
