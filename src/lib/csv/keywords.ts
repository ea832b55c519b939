import type { ShapeKind } from '@/types/room.types';
import type { AreaBasis, Unit } from '@/types/value.types';

const SPACES_AND_PUNCTUATION = /[\s\u200b!-/:-@[-`{-~£¥€]/g;

/** The accepted spellings of an enumerated column. */
export interface Vocabulary<Value extends string> {
  values: readonly Value[];
  valuesByKeyword: ReadonlyMap<string, Value>;
}

/** Removes case, spaces and punctuation, so that "Length (mm)" matches "length_mm". */
export function normalizeKeyword(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(SPACES_AND_PUNCTUATION, '');
}

function createVocabulary<Value extends string>(
  aliasesByValue: Record<Value, readonly string[]>,
): Vocabulary<Value> {
  const values = Object.keys(aliasesByValue) as Value[];
  const entries = values.flatMap((value) =>
    [value, ...aliasesByValue[value]].map((alias) => [normalizeKeyword(alias), value] as const),
  );
  return { values, valuesByKeyword: new Map(entries) };
}

function addSquareAliases(...names: string[]): string[] {
  return names.flatMap((name) => [name, `sq ${name}`, `square ${name}`, `${name}2`]);
}

export const UNIT_VOCABULARY = createVocabulary<Unit>({
  ftin: [...addSquareAliases('ft', 'foot', 'feet'), 'feet and inches', 'feet & inches'],
  yd: addSquareAliases('yd', 'yds', 'yard', 'yards'),
  m: addSquareAliases('m', 'meter', 'meters', 'metre', 'metres'),
  cm: addSquareAliases('cm', 'centimeter', 'centimeters', 'centimetre', 'centimetres'),
  mm: addSquareAliases('mm', 'millimeter', 'millimeters', 'millimetre', 'millimetres'),
});

export const SHAPE_VOCABULARY = createVocabulary<ShapeKind>({
  rect: ['rectangle'],
  polygon: ['drawn'],
});

export const AREA_BASIS_VOCABULARY = createVocabulary<AreaBasis>({
  net: [],
  gross: [],
  loaded: [],
});

/** A spreadsheet saves booleans in its own language. */
// prettier-ignore
export const BOOLEAN_VOCABULARY = createVocabulary({
  true: [
    '1', 'yes', 'y', 'wahr', 'vrai', 'verdadero', 'verdadeiro', 'vero', 'waar', 'prawda', 'pravda',
    'sant', 'sand', 'sann', 'tosi', 'igaz', 'doğru',
  ],
  false: [
    '0', 'no', 'n', 'falsch', 'faux', 'falso', 'onwaar', 'fałsz', 'nepravda', 'falskt', 'falsk',
    'usann', 'epätosi', 'hamis', 'yanliş',
  ],
});
