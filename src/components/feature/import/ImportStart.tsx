import Eye from 'lucide-react-native/icons/eye';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenScroll } from '@/components/shared/ScreenScroll';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, SectionTitle } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { BASE_COLUMNS, REQUIRED_COLUMNS } from '@/lib/csv/columns';
import { MAX_FILE_SIZE_MB } from '@/lib/csv/csvImport';

import { ImportFrame } from './ImportFrame';
import { ImportIllustration } from './ImportIllustration';

const TOPICS = [
  { key: 'phone', icon: Smartphone },
  { key: 'spreadsheet', icon: Table },
  { key: 'preview', icon: Eye },
] as const;

interface ImportStartProps {
  isCancelled: boolean;
  onChooseFile: () => Promise<void>;
}

export function ImportStart({ isCancelled, onChooseFile }: ImportStartProps) {
  const { t } = useTranslation('csv');
  const footer = (
    <>
      {isCancelled && <Banner tint="neutral" icon={Info} title={t('start.cancelled')} />}
      <Button label={t('chooseFile')} icon={FolderOpen} onPress={onChooseFile} />
    </>
  );
  return (
    <ImportFrame footer={footer}>
      <ScreenScroll className="gap-4">
        <ImportIllustration />
        <AppText role="heading" variant="title">
          {t('start.title')}
        </AppText>
        <ListGroup>
          {TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              label={t(`start.${key}.label`)}
              description={t(`start.${key}.description`, { maxSizeMb: MAX_FILE_SIZE_MB })}
            />
          ))}
        </ListGroup>
        <View className="gap-2.5">
          <SectionTitle title={t('start.columns')} />
          <View className="flex-row flex-wrap gap-1.5">
            {BASE_COLUMNS.map((column) => (
              <Tag
                key={column}
                label={column}
                tint={REQUIRED_COLUMNS.includes(column) ? 'accent' : 'neutral'}
              />
            ))}
          </View>
          <AppText variant="small" tone="muted">
            {t('start.columnsNote', { columns: REQUIRED_COLUMNS.join(', ') })}
          </AppText>
        </View>
      </ScreenScroll>
    </ImportFrame>
  );
}
