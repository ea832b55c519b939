import type { Formatter } from '@/lib/format/formatter';
import { i18n } from '@/locales/i18n';

import { BASE_COLUMNS } from './columns';
import { MAX_FILE_SIZE_MB } from './csvImport';
import type { FileAssumption, FileProblem, ProjectPreview, RowProblem } from './csvImport.types';

const MAX_QUOTED_LENGTH = 40;
const MAX_LISTED_NAME_COUNT = 10;

const t = i18n.getFixedT(null, 'csv');

function formatParameter(parameter: RowProblem['value'], formatter: Formatter): string {
  if (typeof parameter === 'number') return formatter.formatNumber(String(parameter));
  const characters = Array.from(parameter ?? '');
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return characters.slice(0, MAX_QUOTED_LENGTH).join('') + ellipsis;
}

export function describeFileProblem(problem: FileProblem): { title: string; message: string } {
  return {
    title: t(`fileProblems.${problem.code}.title`),
    message: t(`fileProblems.${problem.code}.message`, {
      columns: 'columns' in problem ? problem.columns.join(', ') : '',
      expectedColumns: BASE_COLUMNS.join(', '),
      maxSizeMb: MAX_FILE_SIZE_MB,
    }),
  };
}

export function describeRowProblem(problem: RowProblem, formatter: Formatter): string {
  return t(`rowProblems.${problem.code}`, {
    column: problem.column ? t(`columns.${problem.column}`) : '',
    value: formatParameter(problem.value, formatter),
    expected: formatParameter(problem.expected, formatter),
  });
}

export function describeFileAssumption(assumption: FileAssumption): string {
  if (assumption.code === 'absentColumns') {
    return t('fileAssumptions.absentColumns', { columns: assumption.columns.join(', ') });
  }
  if (assumption.code === 'newSpaceTypes') {
    const { names } = assumption;
    const listedNames =
      names.length > MAX_LISTED_NAME_COUNT
        ? [...names.slice(0, MAX_LISTED_NAME_COUNT), '…']
        : names;
    return t('fileAssumptions.newSpaceTypes', {
      count: names.length,
      names: listedNames.join(', '),
    });
  }
  const { code, text, reading } = assumption;
  return t(`fileAssumptions.${code}`, { text, reading });
}

export function describeProjectAssumptions(
  { project, assumptions }: ProjectPreview,
  formatter: Formatter,
): string[] {
  const values = {
    unit: formatter.getAreaUnit(project.displayUnit),
    currency: project.currency,
    price: formatter.formatPrice(project.pricePerUnit, project.currency),
    buffer: formatter.formatPercent(project.bufferPct),
  };
  return assumptions.map((assumption) =>
    'count' in assumption
      ? t(`projectAssumptions.${assumption.code}`, { count: assumption.count })
      : t(`projectAssumptions.${assumption.code}`, values),
  );
}
