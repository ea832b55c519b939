import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/shared/Screen';
import { StatusMessage } from '@/components/shared/StatusMessage';
import { UnreadableCard } from '@/components/shared/UnreadableCard';
import { Button } from '@/components/ui/Button';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { SearchField } from '@/components/ui/SearchField';
import { getProjectPath } from '@/hooks/app/navigation';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { useProjectList } from '@/hooks/projects/useProjectList';
import { useSettings } from '@/hooks/settings/useSettings';
import type { ProjectMatch } from '@/lib/projects/projectSearch';
import { createDefaultProjectFields } from '@/lib/settings/defaultSettings';
import { GUTTER_PX, SHADOWS } from '@/theme/tokens';
import type { Project, ProjectFields } from '@/types/project.types';

import { DraftBanners } from './DraftBanners';
import { EmptyProjectList } from './EmptyProjectList';
import { ProjectCard } from './ProjectCard';
import { ProjectFormSheet } from './ProjectFormSheet';
import { ProjectListHeader } from './ProjectListHeader';
import { ProjectMenu } from './ProjectMenu';

const FLOATING_BUTTON_CLEARANCE_PX = 76;
const CONTENT_STYLE = { paddingHorizontal: GUTTER_PX, paddingBottom: FLOATING_BUTTON_CLEARANCE_PX };

type OpenSheet = { kind: 'create' } | { kind: 'menu' | 'rename'; project: Project };

export function ProjectListScreen() {
  const { t } = useTranslation(['projects', 'common']);
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const listRef = useRef<FlashListRef<ProjectMatch>>(null);
  const { matches, projectCount, unreadableProjects, isSearchingRooms, reloadProjects } =
    useProjectList(query);
  const { createProject, updateProject, removeUnreadableProject } = useProjectActions();
  const { settings } = useSettings();
  const openMenu = useCallback((project: Project) => setSheet({ kind: 'menu', project }), []);
  const closeSheet = () => setSheet(null);
  const isEmpty = projectCount === 0 && unreadableProjects.length === 0;
  const hasNoResults = projectCount > 0 && matches.length === 0 && !isSearchingRooms;

  // A project that was just added or changed moves to the top, and the list follows it.
  const firstProjectId = matches[0]?.project.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstProjectId]);

  async function createAndOpenProject(fields: ProjectFields) {
    const projectId = await createProject(fields);
    if (projectId !== null) router.navigate(getProjectPath(projectId));
    return projectId !== null;
  }

  return (
    <>
      <Screen
        header={<ProjectListHeader projectCount={projectCount} />}
        toastOffsetPx={isEmpty ? undefined : FLOATING_BUTTON_CLEARANCE_PX}
      >
        {isEmpty ? (
          <EmptyProjectList onCreate={() => setSheet({ kind: 'create' })} />
        ) : (
          <View className="px-4 pb-3">
            <SearchField label={t('list.search')} query={query} onChange={setQuery} />
          </View>
        )}
        {hasNoResults && (
          <StatusMessage
            icon={SearchX}
            title={t('list.noResultsTitle')}
            message={t('list.noResultsMessage', { query: query.trim() })}
          />
        )}
        {!isEmpty && !hasNoResults && (
          <FlashList
            ref={listRef}
            data={matches}
            keyExtractor={({ project }) => project.id}
            renderItem={({ item }) => <ProjectCard {...item} onOpenMenu={openMenu} />}
            contentContainerStyle={CONTENT_STYLE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            ListFooterComponent={isSearchingRooms ? <PlaceholderCard /> : null}
            ListHeaderComponent={
              <View className="gap-3">
                <DraftBanners />
                {unreadableProjects.map((record) => (
                  <UnreadableCard
                    key={record.id}
                    title={t('list.unreadable')}
                    record={record}
                    onRetry={reloadProjects}
                    onRemove={() => removeUnreadableProject(record.id)}
                  />
                ))}
                <View />
              </View>
            }
          />
        )}
        {!isEmpty && query === '' && (
          <View
            className="absolute bottom-2 right-4 rounded-full bg-background"
            style={SHADOWS.floating}
          >
            <Button
              label={t('list.newProject')}
              icon={Plus}
              className="min-h-14 rounded-full px-5"
              onPress={() => setSheet({ kind: 'create' })}
            />
          </View>
        )}
      </Screen>
      {sheet?.kind === 'create' && (
        <ProjectFormSheet
          mode="create"
          fields={createDefaultProjectFields(settings)}
          onSave={createAndOpenProject}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'rename' && (
        <ProjectFormSheet
          mode="rename"
          fields={sheet.project}
          onSave={({ name }) => updateProject(sheet.project.id, { name })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'menu' && (
        <ProjectMenu
          project={sheet.project}
          origin="list"
          onEdit={() => setSheet({ kind: 'rename', project: sheet.project })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
