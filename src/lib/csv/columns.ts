export const BASE_COLUMNS = [
  'project',
  'room',
  'spaceType',
  'unit',
  'shape',
  'length_mm',
  'width_mm',
  'vertices',
  'walls',
  'price',
  'buffer',
  'currency',
] as const;

const ROUND_TRIP_COLUMNS = [
  'displayUnit',
  'projectPrice',
  'projectBuffer',
  'areaBasis',
  'loadFactor',
  'hasPriceOverride',
  'hasBufferOverride',
] as const;

const CALCULATED_COLUMNS = ['netArea', 'grossArea', 'quantity', 'cost'] as const;

export const IMPORT_COLUMNS = [...BASE_COLUMNS, ...ROUND_TRIP_COLUMNS] as const;
export const EXPORT_COLUMNS = [...IMPORT_COLUMNS, ...CALCULATED_COLUMNS] as const;

/** A file of polygons can have `vertices` in place of the last two. */
export const REQUIRED_COLUMNS: readonly ImportColumn[] = [
  'project',
  'room',
  'length_mm',
  'width_mm',
];

export const NUMBER_COLUMNS = [
  'length_mm',
  'width_mm',
  'price',
  'buffer',
  'projectPrice',
  'projectBuffer',
  'loadFactor',
] as const satisfies readonly ImportColumn[];

export type ImportColumn = (typeof IMPORT_COLUMNS)[number];
export type ExportColumn = (typeof EXPORT_COLUMNS)[number];
export type NumberColumn = (typeof NUMBER_COLUMNS)[number];

/** The trimmed cells of one row. An empty cell and an absent column are both `undefined`. */
export type Cells = Partial<Record<ImportColumn, string>>;
