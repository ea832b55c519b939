import BaseDecimal from 'decimal.js';

/** The precision exceeds the digit count of any product of stored values, so products are exact. */
export const Decimal = BaseDecimal.clone({ precision: 100, rounding: BaseDecimal.ROUND_HALF_UP });
// eslint-disable-next-line @typescript-eslint/no-redeclare -- The constructor and its instance type.
export type Decimal = BaseDecimal;
