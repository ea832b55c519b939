import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusMessage } from '@/components/shared/StatusMessage';
import { Button } from '@/components/ui/Button';
import { getProjectPath, openProjectList } from '@/hooks/app/navigation';
import type { ImportPreview } from '@/lib/csv/csvImport.types';

import { SummaryTiles } from './SummaryTiles';

export function ImportResult({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation(['csv', 'common']);
  const { projects } = preview;
  const onlyProject = projects.length === 1 ? projects[0]?.project : undefined;
  return (
    <StatusMessage
      icon={CircleCheck}
      title={t('result.title', { count: projects.length })}
      message={t('result.message', { count: projects.length, name: onlyProject?.name ?? '' })}
    >
      <View className="mb-3">
        <SummaryTiles preview={preview} />
      </View>
      {onlyProject && (
        <Button
          label={t('result.openProject')}
          onPress={() => router.replace(getProjectPath(onlyProject.id))}
        />
      )}
      <Button
        label={t('common:actions.goToProjects')}
        variant={onlyProject ? 'secondary' : 'primary'}
        onPress={openProjectList}
      />
    </StatusMessage>
  );
}
