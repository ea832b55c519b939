import { createSpaceTypeResolver } from '@/lib/settings/spaceTypeResolver';
import { runInSlices, scaleProgress, type SlicedTask, type SliceOptions } from '@/lib/slicedTask';
import type { ParseResult } from '@/types/input.types';

import type { FileProblem, ImportContext, ImportPreview, ProjectPreview } from './csvImport.types';
import { detectNumberFormat, findNumberAssumptions } from './numberFormat';
import { createNameAllocator } from './projectNames';
import { buildProjectPreview } from './projectPreview';
import { groupRows, type RowGroup } from './rowGroups';
import { readTable } from './table';

export const MAX_FILE_SIZE_MB = 20;

const BYTES_PER_MB = 1024 * 1024;
const DECODE_CHUNK_BYTES = 16 * 1024;

type ImportResult = ParseResult<ImportPreview, FileProblem>;

interface CsvSource {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Streams the bytes, because Expo implements TextDecoder in JavaScript. */
function* decodeUtf8(bytes: Uint8Array): SlicedTask<string | undefined> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    yield offset / bytes.length;
    const endOffset = offset + DECODE_CHUNK_BYTES;
    const stream = endOffset < bytes.length;
    try {
      chunks.push(decoder.decode(bytes.subarray(offset, endOffset), { stream }));
    } catch {
      return undefined;
    }
  }
  return chunks.join('');
}

function* buildProjects(
  groups: readonly RowGroup[],
  context: ImportContext,
): SlicedTask<Pick<ImportPreview, 'projects' | 'newSpaceTypes'>> {
  const { resolveSpaceTypeId, newSpaceTypes } = createSpaceTypeResolver(context);
  const requestedNames = groups.map(({ name }) => name);
  const allocateName = createNameAllocator(requestedNames, context.existingProjectNames);
  const buildContext = { ...context, allocateName, resolveSpaceTypeId };
  const rowCount = groups.reduce((count, { rows }) => count + rows.length, 0);
  const projects: ProjectPreview[] = [];
  let startFraction = 0;
  for (const group of groups) {
    const endFraction = startFraction + group.rows.length / rowCount;
    const task = buildProjectPreview(group, buildContext);
    projects.push(yield* scaleProgress(task, startFraction, endFraction));
    startFraction = endFraction;
  }
  return { projects, newSpaceTypes };
}

function* parseFile(bytes: Uint8Array, context: ImportContext): SlicedTask<ImportResult> {
  const text = yield* scaleProgress(decodeUtf8(bytes), 0, 0.2);
  if (text === undefined) return { problem: { code: 'notUtf8' } };
  const { value: table, problem } = yield* scaleProgress(readTable(text), 0.2, 0.35);
  if (problem) return { problem };
  const format = yield* scaleProgress(detectNumberFormat(table), 0.35, 0.4);
  const { groups, rejectedRows } = yield* scaleProgress(groupRows(table.rows, format), 0.4, 0.65);
  const { projects, newSpaceTypes } = yield* scaleProgress(buildProjects(groups, context), 0.65, 1);

  const assumptions = findNumberAssumptions(format);
  if (table.absentColumns.length > 0) {
    assumptions.push({ code: 'absentColumns', columns: table.absentColumns });
  }
  if (newSpaceTypes.length > 0) {
    assumptions.push({ code: 'newSpaceTypes', names: newSpaceTypes.map(({ name }) => name) });
  }
  const roomCount = projects.reduce((count, { rooms }) => count + rooms.length, 0);
  return { value: { projects, roomCount, newSpaceTypes, rejectedRows, assumptions } };
}

/** Turns a file into projects that are ready to save. Stores nothing. */
export async function previewCsv(
  source: CsvSource,
  context: ImportContext,
  options?: SliceOptions,
): Promise<ImportResult> {
  if (source.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) return { problem: { code: 'tooLarge' } };
  return runInSlices(parseFile(await source.readBytes(), context), options);
}
