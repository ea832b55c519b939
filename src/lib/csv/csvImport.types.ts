import type { Estimate } from '@/lib/estimate/estimate';
import type { PolygonProblem } from '@/lib/geometry/validation';
import type { Currency } from '@/types/currency.types';
import type { ProjectContents } from '@/types/project.types';
import type { SpaceType } from '@/types/spaceType.types';
import type { Unit } from '@/types/value.types';

import type { ImportColumn } from './columns';

/** The reason that a whole file is refused. */
export type FileProblem =
  | { code: 'tooLarge' | 'notUtf8' | 'emptyFile' | 'noHeader' | 'noDataRows' }
  | { code: 'missingColumns' | 'duplicateColumns'; columns: readonly ImportColumn[] };

type RowProblemCode =
  | PolygonProblem
  | 'unbalancedQuote'
  | 'rowTooLong'
  | 'extraCells'
  | 'truncatedRow'
  | 'noRoom'
  | 'required'
  | 'textTooLong'
  | 'unknownValue'
  | 'unknownCurrency'
  | 'notANumber'
  | 'ambiguousNumber'
  | 'negativeNumber'
  | 'lengthOutOfRange'
  | 'percentOutOfRange'
  | 'currencyMismatch'
  | 'differsFromProject'
  | 'conflictsWithShape'
  | 'invalidVertices'
  | 'invalidWalls'
  | 'wallThicknessOutOfRange'
  | 'unknownWallType'
  | 'wallSideOutOfRange'
  | 'duplicateWallSide';

export interface RowProblem {
  code: RowProblemCode;
  /** Absent when the row could not be split into columns. */
  column?: ImportColumn;
  /** The offending value. */
  value?: string | number;
  /** The limit or the value that `value` was compared with. */
  expected?: string | number;
}

export interface RejectedRow {
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: number;
  label: string | undefined;
  problem: RowProblem;
}

export type FileAssumption =
  | { code: 'absentColumns'; columns: readonly ImportColumn[] }
  | { code: 'newSpaceTypes'; names: readonly string[] }
  | { code: 'decimalPoint' | 'decimalComma'; text: string; reading: string };

export type ProjectAssumption =
  | {
      code:
        | 'unitFromRow'
        | 'defaultUnit'
        | 'priceFromRow'
        | 'noPrice'
        | 'bufferFromRow'
        | 'noBuffer'
        | 'assumedCurrency'
        | 'netBasis'
        | 'noLoadFactor'
        | 'mixedProjectPrices'
        | 'mixedProjectBuffers';
    }
  | { code: 'priceOverrides' | 'bufferOverrides' | 'tinyRooms'; count: number };

export interface ProjectPreview extends ProjectContents {
  estimate: Estimate;
  assumptions: readonly ProjectAssumption[];
  /** The units that the prices could be meant for. Empty when the file settles it. */
  priceUnitOptions: readonly Unit[];
}

export interface ImportPreview {
  projects: readonly ProjectPreview[];
  roomCount: number;
  newSpaceTypes: readonly SpaceType[];
  rejectedRows: readonly RejectedRow[];
  assumptions: readonly FileAssumption[];
}

export interface ImportContext {
  existingProjectNames: readonly string[];
  spaceTypes: readonly SpaceType[];
  defaultUnit: Unit;
  defaultCurrency: Currency;
  createUuid: () => string;
}
