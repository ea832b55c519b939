import { calculateSlicedEstimate } from '@/lib/estimate/slicedEstimate';
import { createProjectContents, type RoomFields } from '@/lib/projects/projectFactory';
import { scaleProgress, type SlicedTask } from '@/lib/slicedTask';
import type { ProjectFields } from '@/types/project.types';
import type { Room } from '@/types/room.types';
import type { DecimalString, Unit } from '@/types/value.types';

import type { ImportContext, ProjectPreview } from './csvImport.types';
import { findPriceUnitOptions, findProjectAssumptions } from './projectAssumptions';
import type { RowGroup } from './rowGroups';
import type { ParsedRow } from './rowParser';

/** The share of a project's progress that precedes its estimate. */
const ESTIMATE_START_FRACTION = 0.1;

interface BuildContext extends ImportContext {
  allocateName: (name: string) => string;
  resolveSpaceTypeId: (name: string) => string;
}

function resolveProjectFields(group: RowGroup, context: BuildContext): ProjectFields {
  const { firstValues, currencies = [] } = group;
  const { defaultCurrency, defaultUnit } = context;
  const displayUnit = firstValues.displayUnit ?? firstValues.unit ?? defaultUnit;
  const fileCurrency = currencies.includes(defaultCurrency) ? defaultCurrency : currencies[0];
  return {
    name: context.allocateName(group.name),
    displayUnit,
    currency: fileCurrency ?? defaultCurrency,
    pricePerUnit: (firstValues.projectPrice ?? firstValues.price)?.amount ?? '0',
    priceUnit: displayUnit,
    bufferPct: firstValues.projectBuffer ?? firstValues.buffer ?? '0',
    areaBasis: firstValues.areaBasis ?? 'net',
    loadFactorPct: firstValues.loadFactor ?? '0',
  };
}

/** A value that differs from the project's was edited in the file, whatever its flag says. */
function resolveOverride(
  value: DecimalString | undefined,
  projectValue: DecimalString,
  isFlagged: boolean,
): DecimalString | null {
  return value !== undefined && (isFlagged || value !== projectValue) ? value : null;
}

function resolveRoomFields(
  row: ParsedRow,
  { displayUnit, pricePerUnit, bufferPct }: ProjectFields,
  { resolveSpaceTypeId }: BuildContext,
): RoomFields | undefined {
  if (!row.room) return undefined;
  const { shape, label, spaceTypeName, walls } = row.room;
  const priceOverride = resolveOverride(row.price?.amount, pricePerUnit, row.hasPriceOverride);
  return {
    ...shape,
    label,
    spaceTypeId: spaceTypeName ? resolveSpaceTypeId(spaceTypeName) : null,
    inputUnit: row.unit ?? displayUnit,
    walls,
    typedSideIndexes: [],
    priceOverride,
    priceOverrideUnit: priceOverride === null ? null : displayUnit,
    bufferOverride: resolveOverride(row.buffer, bufferPct, row.hasBufferOverride),
  };
}

export function* buildProjectPreview(
  group: RowGroup,
  context: BuildContext,
): SlicedTask<ProjectPreview> {
  const fields = resolveProjectFields(group, context);
  const { project } = createProjectContents(fields, [], context.createUuid);
  // Rooms are added one at a time, so that the task can yield inside a large project.
  const rooms: Room[] = [];
  for (const [rowIndex, row] of group.rows.entries()) {
    yield (rowIndex / group.rows.length) * ESTIMATE_START_FRACTION;
    const roomFields = resolveRoomFields(row, fields, context);
    if (roomFields) rooms.push({ ...roomFields, id: context.createUuid(), projectId: project.id });
  }
  const estimateTask = calculateSlicedEstimate(project, rooms);
  return {
    project: { ...project, roomOrder: rooms.map(({ id }) => id) },
    rooms,
    estimate: yield* scaleProgress(estimateTask, ESTIMATE_START_FRACTION, 1),
    assumptions: findProjectAssumptions(group, fields),
    priceUnitOptions: findPriceUnitOptions(group),
  };
}

/** Reads the same prices per square `unit`, which also becomes the display unit. */
export function* changePriceUnit(preview: ProjectPreview, unit: Unit): SlicedTask<ProjectPreview> {
  const contents = {
    project: { ...preview.project, displayUnit: unit, priceUnit: unit },
    rooms: preview.rooms.map((room) =>
      room.priceOverride === null ? room : { ...room, priceOverrideUnit: unit },
    ),
  };
  return {
    ...preview,
    ...contents,
    estimate: yield* calculateSlicedEstimate(contents.project, contents.rooms),
    assumptions: preview.assumptions.filter(
      ({ code }) => code !== 'unitFromRow' && code !== 'defaultUnit',
    ),
  };
}
