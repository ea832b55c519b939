import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { getProjectPath, openProjectList } from '@/hooks/app/navigation';
import { useCsvExport } from '@/hooks/csv/useCsvExport';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import type { Project } from '@/types/project.types';

interface ProjectMenuProps {
  project: Project;
  /** The screen that the menu opens on. */
  origin: 'list' | 'project';
  onEdit: () => void;
  onClose: () => void;
}

export function ProjectMenu({ project, origin, onEdit, onClose }: ProjectMenuProps) {
  const { t } = useTranslation(['projects', 'common']);
  const { duplicateProject, deleteProject } = useProjectActions();
  const { exportProject } = useCsvExport();

  async function deleteAndLeaveProject() {
    if ((await deleteProject(project)) && origin === 'project') openProjectList();
  }

  const originItems: Record<typeof origin, MenuItem[]> = {
    list: [
      {
        label: t('menu.open'),
        icon: FolderOpen,
        onPress: () => router.navigate(getProjectPath(project.id)),
      },
      { label: t('menu.rename'), icon: Pencil, onPress: onEdit },
    ],
    project: [{ label: t('menu.edit'), icon: Pencil, onPress: onEdit }],
  };
  const items = [
    ...originItems[origin],
    {
      label: t('common:actions.duplicate'),
      icon: Copy,
      onPress: () => duplicateProject(project.id),
    },
    { label: t('menu.export'), icon: FileUp, onPress: () => exportProject(project.id) },
    {
      label: t('common:actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: deleteAndLeaveProject,
    },
  ];
  return <MenuSheet title={project.name} items={items} onClose={onClose} />;
}
