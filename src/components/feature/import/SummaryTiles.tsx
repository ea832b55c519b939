import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';
import { TINTS, type Tint } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';
import type { ImportPreview } from '@/lib/csv/csvImport.types';

import type { PreviewSection } from './previewItems';

interface TileProps {
  kind: 'projects' | 'rooms' | 'skippedRows';
  count: number;
  tint: Tint;
  onPress?: () => void;
}

function Tile({ kind, count, tint, onPress }: TileProps) {
  const { t } = useTranslation('csv');
  const value = useFormatter().formatNumber(String(count));
  const label = t(`summary.${kind}`, { count });
  const { tone, className: tintClassName } = TINTS[count > 0 ? tint : 'neutral'];
  const sizeClassName = useIsNarrowScreen() ? 'p-2.5' : 'min-w-[28%] p-3';
  const className = `grow rounded-card ${sizeClassName} ${tintClassName}`;
  const content = (
    <>
      <Figure value={value} size="medium" tone={tone} />
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </>
  );
  return onPress && count > 0 ? (
    <Touchable label={`${value} ${label}`} className={className} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={className}>
      {content}
    </View>
  );
}

interface SummaryTilesProps {
  preview: ImportPreview;
  onShowSection?: (section: PreviewSection) => void;
}

export function SummaryTiles({ preview, onShowSection }: SummaryTilesProps) {
  const { projects, rejectedRows, roomCount } = preview;
  const showProjects = onShowSection && (() => onShowSection('added'));
  const showSkippedRows = onShowSection && (() => onShowSection('skipped'));
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tile kind="projects" count={projects.length} tint="accent" onPress={showProjects} />
      <Tile kind="rooms" count={roomCount} tint="accent" onPress={showProjects} />
      <Tile
        kind="skippedRows"
        count={rejectedRows.length}
        tint="danger"
        onPress={showSkippedRows}
      />
    </View>
  );
}
