import Papa from 'papaparse';

import {
  calculateRoomEstimate,
  getEffectiveBuffer,
  getEffectivePrice,
} from '@/lib/estimate/estimate';
import { calculateFigures } from '@/lib/estimate/figures';
import { runInSlices, type SlicedTask } from '@/lib/slicedTask';
import type { Project, ProjectContents } from '@/types/project.types';
import type { Room } from '@/types/room.types';
import type { SpaceType } from '@/types/spaceType.types';

import { EXPORT_COLUMNS, type ExportColumn } from './columns';
import { createNameAllocator } from './projectNames';
import { escapeText, normalizeName } from './textCells';

const LINE_ENDING = '\r\n';

type ExportCells = Partial<Record<ExportColumn, string>>;

function createProjectCells(project: Project, name: string): ExportCells {
  return {
    project: escapeText(name),
    currency: project.currency,
    displayUnit: project.displayUnit,
    projectPrice: project.pricePerUnit,
    projectBuffer: project.bufferPct,
    areaBasis: project.areaBasis,
    loadFactor: project.loadFactorPct,
  };
}

function createRoomCells(project: Project, room: Room, spaceTypeName = ''): ExportCells {
  const { areas, quantity, cost } = calculateFigures(project, calculateRoomEstimate(project, room));
  return {
    room: escapeText(room.label),
    spaceType: escapeText(spaceTypeName),
    unit: room.inputUnit,
    shape: room.shapeKind,
    length_mm: room.lengthMm?.toString(),
    width_mm: room.widthMm?.toString(),
    vertices: JSON.stringify(room.vertices),
    walls: JSON.stringify(room.walls),
    price: getEffectivePrice(project, room),
    buffer: getEffectiveBuffer(project, room),
    hasPriceOverride: String(room.priceOverride !== null),
    hasBufferOverride: String(room.bufferOverride !== null),
    netArea: areas.net,
    grossArea: areas.gross,
    quantity,
    cost,
  };
}

function formatLine(values: readonly string[]): string {
  // A spreadsheet that splits on semicolons or tabs must not find a formula inside a name.
  return Papa.unparse([values], { quotes: (value: string) => /[;\t]/.test(value) }) + LINE_ENDING;
}

function formatRow(cells: ExportCells): string {
  return formatLine(EXPORT_COLUMNS.map((column) => cells[column] ?? ''));
}

function* formatProjects(
  projects: readonly ProjectContents[],
  spaceTypes: readonly SpaceType[],
): SlicedTask<string> {
  const spaceTypeNames = new Map<string | null, string>(
    spaceTypes.map(({ id, name }) => [id, name]),
  );
  const requestedNames = projects.map(({ project }) => normalizeName(project.name));
  const allocateName = createNameAllocator(requestedNames);
  const lines = [Papa.BYTE_ORDER_MARK + formatLine(EXPORT_COLUMNS)];
  for (const [projectIndex, { project, rooms }] of projects.entries()) {
    const progress = projectIndex / projects.length;
    yield progress;
    const projectCells = createProjectCells(project, allocateName(normalizeName(project.name)));
    if (rooms.length === 0) lines.push(formatRow(projectCells));
    for (const room of rooms) {
      const roomCells = createRoomCells(project, room, spaceTypeNames.get(room.spaceTypeId));
      lines.push(formatRow({ ...projectCells, ...roomCells }));
      yield progress;
    }
  }
  return lines.join('');
}

/** Returns the text of one file that holds all of `projects`. */
export function exportCsv(
  projects: readonly ProjectContents[],
  spaceTypes: readonly SpaceType[],
): Promise<string> {
  return runInSlices(formatProjects(projects, spaceTypes));
}
