import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/feature/shell/NotFoundScreen';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenScroll } from '@/components/shared/ScreenScroll';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { useProject, type ProjectDetails } from '@/hooks/projects/useProject';

/** Loads the route's project, and shows the loading and not-found screens in place of `children`. */
export function ProjectLoader({ children }: { children: (details: ProjectDetails) => ReactNode }) {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { project, details } = useProject(projectId);
  if (!project) return <NotFoundScreen subject="project" />;
  if (details) return children(details);
  return (
    <Screen header={<ScreenHeader title={project.name} />}>
      <ScreenScroll>
        <PlaceholderCard />
        <PlaceholderCard />
        <PlaceholderCard />
      </ScreenScroll>
    </Screen>
  );
}
