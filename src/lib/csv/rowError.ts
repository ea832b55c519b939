import type { ImportColumn } from './columns';
import type { RowProblem } from './csvImport.types';

/** Thrown by a cell reader to reject the row that the cell belongs to. */
export class RowError extends Error {
  readonly problem: RowProblem;

  constructor(
    code: RowProblem['code'],
    column: ImportColumn,
    details?: Pick<RowProblem, 'value' | 'expected'>,
  ) {
    super(`${code} in column ${column}`);
    this.problem = { code, column, ...details };
  }
}
