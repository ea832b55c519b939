// Prints the import preview of a CSV file as JSON. Exits with 1 when nothing can be imported.
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { previewCsv } from '@/lib/csv/csvImport';
import type { ProjectPreview, RejectedRow } from '@/lib/csv/csvImport.types';
import {
  describeFileAssumption,
  describeFileProblem,
  describeProjectAssumptions,
  describeRowProblem,
} from '@/lib/csv/csvMessages';
import { calculateRoomEstimate, type Estimate } from '@/lib/estimate/estimate';
import { calculateFigures } from '@/lib/estimate/figures';
import { createFormatter } from '@/lib/format/formatter';
import { createBuiltInSpaceTypes } from '@/lib/settings/builtInSpaceTypes';
import { createDefaultSettings } from '@/lib/settings/defaultSettings';
import { i18n } from '@/locales/i18n';
import type { DeviceLocale } from '@/types/locale.types';
import type { Pricing } from '@/types/project.types';

/** A locale with no region, so that the output is the same on every machine. */
const LOCALE: DeviceLocale = {
  languageTag: 'en',
  regionCode: null,
  currencyCode: null,
  decimalSeparator: '.',
  groupingSeparator: ',',
};

const formatter = createFormatter(LOCALE);

function summarizeEstimate(pricing: Pricing, estimate: Estimate) {
  const { areas, quantity, cost } = calculateFigures(pricing, estimate);
  return { netArea: areas.net, grossArea: areas.gross, quantity, cost };
}

function summarizeProject(preview: ProjectPreview) {
  const { project, rooms, estimate } = preview;
  return {
    name: project.name,
    displayUnit: project.displayUnit,
    currency: project.currency,
    ...summarizeEstimate(project, estimate),
    rooms: rooms.map((room) => ({
      label: room.label,
      ...summarizeEstimate(project, calculateRoomEstimate(project, room)),
    })),
    assumptions: describeProjectAssumptions(preview, formatter),
  };
}

function summarizeRejectedRow({ rowNumber, problem }: RejectedRow) {
  return { rowNumber, column: problem.column, reason: describeRowProblem(problem, formatter) };
}

async function printPreview(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error('Usage: npm run csv:preview -- FILE');
  // npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const { value: preview, problem } = await previewCsv(
    { sizeBytes: (await stat(filePath)).size, readBytes: () => readFile(filePath) },
    {
      ...createDefaultSettings(LOCALE),
      existingProjectNames: [],
      spaceTypes: createBuiltInSpaceTypes(),
      createUuid: randomUUID,
    },
  );
  if (problem) throw new Error(describeFileProblem(problem).message);

  const output = {
    projects: preview.projects.map(summarizeProject),
    rejectedRows: preview.rejectedRows.map(summarizeRejectedRow),
    assumptions: preview.assumptions.map(describeFileAssumption),
  };
  console.log(JSON.stringify(output, null, 2));
  if (output.projects.length === 0) {
    const reasons = output.rejectedRows.map(
      ({ rowNumber, reason }) => `${i18n.t('preview.row', { ns: 'csv', rowNumber })}: ${reason}`,
    );
    throw new Error([i18n.t('noValidRows.title', { ns: 'csv' }), ...reasons].join('\n'));
  }
}

printPreview(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
