import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/ListGroup';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { ImportPreview, ProjectPreview } from '@/lib/csv/csvImport.types';
import { describeFileAssumption, describeProjectAssumptions } from '@/lib/csv/csvMessages';
import { GUTTER_PX } from '@/theme/tokens';
import type { Unit } from '@/types/value.types';

import { AssumptionsRow } from './AssumptionsRow';
import { PreviewHeader } from './PreviewHeader';
import { createPreviewItems, type PreviewItem, type PreviewSection } from './previewItems';
import { ProjectPreviewRow, RoomPreviewRow } from './ProjectPreviewRow';
import { SkippedRow } from './SkippedRow';

const CONTENT_STYLE = { paddingHorizontal: GUTTER_PX, paddingBottom: GUTTER_PX };

const isSectionBoundary = (item: PreviewItem | undefined) => !item || item.kind === 'title';

interface PreviewListProps {
  preview: ImportPreview;
  onChoosePriceUnit: (entry: ProjectPreview, unit: Unit) => unknown;
}

export function PreviewList({ preview, onChoosePriceUnit }: PreviewListProps) {
  const { t } = useTranslation('csv');
  const formatter = useFormatter();
  // A section can start thousands of rows down, so the header moves it up instead of scrolling.
  const [firstSection, setFirstSection] = useState<PreviewSection>('added');
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(new Set());
  const items = useMemo(
    () => createPreviewItems(preview, expandedIds, firstSection),
    [expandedIds, firstSection, preview],
  );

  function toggleProject(projectId: string) {
    const nextIds = new Set(expandedIds);
    if (!nextIds.delete(projectId)) nextIds.add(projectId);
    setExpandedIds(nextIds);
  }

  function renderContent(item: PreviewItem) {
    switch (item.kind) {
      case 'title':
        return <SectionTitle title={t(`preview.sections.${item.section}`)} />;
      case 'project':
        return (
          <ProjectPreviewRow
            entry={item.entry}
            isExpanded={item.isExpanded}
            onToggle={() => toggleProject(item.entry.project.id)}
            onChoosePriceUnit={(unit) => onChoosePriceUnit(item.entry, unit)}
          />
        );
      case 'room':
        return <RoomPreviewRow project={item.project} room={item.room} />;
      case 'rejectedRow':
        return <SkippedRow {...item.rejectedRow} />;
      case 'fileAssumptions':
        return (
          <AssumptionsRow
            title={t('preview.wholeFile')}
            messages={preview.assumptions.map(describeFileAssumption)}
          />
        );
      case 'projectAssumptions':
        return (
          <AssumptionsRow
            title={item.entry.project.name}
            messages={describeProjectAssumptions(item.entry, formatter)}
          />
        );
    }
  }

  /** Each row draws its own part of the panel around its section. */
  function getItemClassName(item: PreviewItem, index: number) {
    if (item.kind === 'title') return 'pb-2.5 pt-5';
    return mergeClassNames(
      'overflow-hidden border-x border-border bg-card',
      item.kind !== 'room' && 'border-t',
      isSectionBoundary(items[index - 1]) && 'rounded-t-card',
      isSectionBoundary(items[index + 1]) && 'rounded-b-card border-b',
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item, index }) => (
        <View className={getItemClassName(item, index)}>{renderContent(item)}</View>
      )}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<PreviewHeader preview={preview} onShowSection={setFirstSection} />}
      ListFooterComponent={
        <AppText variant="small" tone="muted" className="pt-3">
          {t('preview.note')}
        </AppText>
      }
    />
  );
}
