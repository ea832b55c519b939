import type { SlicedTask } from '@/lib/slicedTask';
import type { Currency } from '@/types/currency.types';

import type { RejectedRow, RowProblem } from './csvImport.types';
import { findCurrencies } from './currencySymbols';
import type { NumberFormat } from './numberFormat';
import { RowError } from './rowError';
import { parseRow, type ParsedRow } from './rowParser';
import type { TableRow } from './table';
import { unescapeText } from './textCells';

/** Columns that must have one value throughout a project. */
const UNIFORM_COLUMNS = ['currency', 'displayUnit', 'areaBasis', 'loadFactor'] as const;
const INHERITED_COLUMNS = [
  ...UNIFORM_COLUMNS,
  ...(['unit', 'price', 'buffer', 'projectPrice', 'projectBuffer'] as const),
];

type FirstValues = Partial<Pick<ParsedRow, (typeof INHERITED_COLUMNS)[number]>>;

/** The accepted rows of one project. */
export interface RowGroup {
  name: string;
  rows: ParsedRow[];
  /** For each column, its value in the first row that has one. */
  firstValues: FirstValues;
  /** The currencies that agree with every currency cell and price symbol so far. */
  currencies: readonly Currency[] | undefined;
}

function assertUniformValues(row: ParsedRow, firstValues: FirstValues): void {
  for (const column of UNIFORM_COLUMNS) {
    const value = row[column];
    const expected = firstValues[column];
    if (value && expected && value !== expected) {
      throw new RowError('differsFromProject', column, { value, expected });
    }
  }
}

function narrowCurrencies(row: ParsedRow, groupCurrencies: RowGroup['currencies']) {
  if (row.currency && groupCurrencies?.includes(row.currency) === false) {
    const details = { value: row.currency, expected: groupCurrencies[0] };
    throw new RowError('differsFromProject', 'currency', details);
  }
  let currencies = row.currency ? [row.currency] : groupCurrencies;
  for (const price of [row.price, row.projectPrice]) {
    if (!price?.symbol) continue;
    const matches = findCurrencies(price.symbol).filter(
      (currency) => currencies?.includes(currency) ?? true,
    );
    if (matches.length === 0) {
      const details = { value: price.symbol, expected: currencies?.[0] };
      throw new RowError('currencyMismatch', price.column, details);
    }
    currencies = matches;
  }
  return currencies;
}

function keepFirstValue<Column extends keyof FirstValues>(
  firstValues: Pick<FirstValues, Column>,
  row: Pick<FirstValues, Column>,
  column: Column,
): void {
  firstValues[column] ??= row[column];
}

/** Throws a RowError, and leaves `groupsByName` unchanged, if `row` contradicts its project. */
function addRow(groupsByName: Map<string, RowGroup>, row: ParsedRow): void {
  const name = row.projectName;
  const group = groupsByName.get(name) ?? {
    name,
    rows: [],
    firstValues: {},
    currencies: undefined,
  };
  assertUniformValues(row, group.firstValues);
  group.currencies = narrowCurrencies(row, group.currencies);
  for (const column of INHERITED_COLUMNS) keepFirstValue(group.firstValues, row, column);
  group.rows.push(row);
  groupsByName.set(name, group);
}

function createRejectedRow({ rowNumber, cells }: TableRow, problem: RowProblem): RejectedRow {
  const label = cells.room ?? cells.project;
  return { rowNumber, label: label && unescapeText(label), problem };
}

/** Validates each row and groups the valid ones by project name, in order of first appearance. */
export function* groupRows(
  tableRows: readonly TableRow[],
  format: NumberFormat,
): SlicedTask<{ groups: RowGroup[]; rejectedRows: RejectedRow[] }> {
  const groupsByName = new Map<string, RowGroup>();
  const rejectedRows: RejectedRow[] = [];
  for (const [rowIndex, tableRow] of tableRows.entries()) {
    yield rowIndex / tableRows.length;
    if (tableRow.problemCode) {
      rejectedRows.push(createRejectedRow(tableRow, { code: tableRow.problemCode }));
      continue;
    }
    try {
      addRow(groupsByName, parseRow(tableRow.cells, format));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      rejectedRows.push(createRejectedRow(tableRow, error.problem));
    }
  }
  return { groups: [...groupsByName.values()], rejectedRows };
}
