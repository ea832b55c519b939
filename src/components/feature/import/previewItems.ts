import type { ImportPreview, ProjectPreview, RejectedRow } from '@/lib/csv/csvImport.types';
import type { Project } from '@/types/project.types';
import type { Room } from '@/types/room.types';

const SECTIONS = ['added', 'skipped', 'assumed'] as const;

export type PreviewSection = (typeof SECTIONS)[number];

export type PreviewItem = { key: string } & (
  | { kind: 'title'; section: PreviewSection }
  | { kind: 'project'; entry: ProjectPreview; isExpanded: boolean }
  | { kind: 'room'; project: Project; room: Room }
  | { kind: 'rejectedRow'; rejectedRow: RejectedRow }
  | { kind: 'fileAssumptions' }
  | { kind: 'projectAssumptions'; entry: ProjectPreview }
);

function createSection(section: PreviewSection, items: PreviewItem[]): PreviewItem[] {
  return items.length === 0 ? [] : [{ kind: 'title', key: section, section }, ...items];
}

function createProjectItems(entry: ProjectPreview, isExpanded: boolean): PreviewItem[] {
  const { project } = entry;
  const rooms = isExpanded ? entry.rooms : [];
  return [
    { kind: 'project', key: project.id, entry, isExpanded },
    ...rooms.map((room): PreviewItem => ({ kind: 'room', key: room.id, project, room })),
  ];
}

function createAssumptionItems({ projects, assumptions }: ImportPreview): PreviewItem[] {
  const projectItems = projects
    .filter((entry) => entry.assumptions.length > 0)
    .map((entry): PreviewItem => ({
      kind: 'projectAssumptions',
      key: `assumed:${entry.project.id}`,
      entry,
    }));
  if (assumptions.length === 0) return projectItems;
  return [{ kind: 'fileAssumptions', key: 'assumed:file' }, ...projectItems];
}

/** Flattens the preview into the rows of one virtualized list. */
export function createPreviewItems(
  preview: ImportPreview,
  expandedIds: ReadonlySet<string>,
  firstSection: PreviewSection,
): PreviewItem[] {
  const projectItems = preview.projects.flatMap((entry) =>
    createProjectItems(entry, expandedIds.has(entry.project.id)),
  );
  const rejectedItems = preview.rejectedRows.map((rejectedRow): PreviewItem => ({
    kind: 'rejectedRow',
    key: `row:${rejectedRow.rowNumber}`,
    rejectedRow,
  }));
  const itemsBySection = {
    added: projectItems,
    skipped: rejectedItems,
    assumed: createAssumptionItems(preview),
  };
  const sections = [firstSection, ...SECTIONS.filter((section) => section !== firstSection)];
  return sections.flatMap((section) => createSection(section, itemsBySection[section]));
}
