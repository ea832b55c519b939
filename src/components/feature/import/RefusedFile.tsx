import type { LucideIcon } from 'lucide-react-native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileType from 'lucide-react-native/icons/file-type';
import FileX from 'lucide-react-native/icons/file-x';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from '@/components/shared/StatusMessage';
import { Button } from '@/components/ui/Button';
import type { FileProblem } from '@/lib/csv/csvImport.types';
import { describeFileProblem } from '@/lib/csv/csvMessages';

const ICONS: Record<FileProblem['code'], LucideIcon> = {
  tooLarge: Weight,
  notUtf8: FileType,
  emptyFile: FileX,
  noDataRows: FileX,
  noHeader: Columns3,
  missingColumns: Columns3,
  duplicateColumns: Columns3,
};

interface RefusedFileProps {
  problem: FileProblem;
  onChooseFile: () => Promise<void>;
}

export function RefusedFile({ problem, onChooseFile }: RefusedFileProps) {
  const { t } = useTranslation('csv');
  return (
    <StatusMessage isError icon={ICONS[problem.code]} {...describeFileProblem(problem)}>
      <Button label={t('chooseAnotherFile')} onPress={onChooseFile} />
    </StatusMessage>
  );
}
