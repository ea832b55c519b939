import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';

import { BASE_COLUMNS, type Cells } from '@/lib/csv/columns';
import { previewCsv } from '@/lib/csv/csvImport';
import type { ImportContext, ImportPreview, ProjectPreview } from '@/lib/csv/csvImport.types';
import { describeRowProblem } from '@/lib/csv/csvMessages';
import { createFormatter } from '@/lib/format/formatter';
import { US_LOCALE } from '@dev/testing/locales';

export const HEADER = BASE_COLUMNS.join(',');

export const IMPORT_CONTEXT: ImportContext = {
  existingProjectNames: [],
  spaceTypes: [],
  defaultUnit: 'm',
  defaultCurrency: 'USD',
  createUuid: randomUUID,
};

export const formatter = createFormatter(US_LOCALE);

const VALID_CELLS: Cells = {
  project: 'Flat',
  room: 'Hall',
  unit: 'm',
  shape: 'rect',
  length_mm: '3000',
  width_mm: '4000',
  price: '20',
  buffer: '10',
  currency: 'USD',
};

/** Builds a file in which each row is a valid 3 × 4 m room with the given cells replaced. */
export function buildCsv(rows: readonly Cells[], delimiter = ','): string {
  const columns = [...new Set([...BASE_COLUMNS, ...rows.flatMap((row) => Object.keys(row))])];
  const data = rows.map((row) => ({ ...VALID_CELLS, ...row }));
  return Papa.unparse(data, { columns, delimiter });
}

export function buildFile(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name: 'rooms.csv', sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

export function previewFile(content: string | Uint8Array, context?: Partial<ImportContext>) {
  return previewCsv(buildFile(content), { ...IMPORT_CONTEXT, ...context });
}

export async function readPreview(
  text: string,
  context?: Partial<ImportContext>,
): Promise<ImportPreview> {
  const { value, problem } = await previewFile(text, context);
  if (problem) throw new Error(`text was refused with ${problem.code}`);
  return value;
}

/** Returns each rejection as "rowNumber column: reason". */
export function listRejections({ rejectedRows }: ImportPreview): string[] {
  return rejectedRows.map(({ rowNumber, problem }) => {
    const position = [rowNumber, problem.column].join(' ').trim();
    return `${position}: ${describeRowProblem(problem, formatter)}`;
  });
}

/** Returns the first project of a file that must have no rejected row. */
export async function readProject(
  text: string,
  context?: Partial<ImportContext>,
): Promise<ProjectPreview> {
  const preview = await readPreview(text, context);
  const [project] = preview.projects;
  if (project && preview.rejectedRows.length === 0) return project;
  throw new Error(`text has rejected rows: ${listRejections(preview).join('; ')}`);
}
