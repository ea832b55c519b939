import { roundPriceForDisplay } from '@/lib/currency/currency';
import { formatInchesText } from '@/lib/input/inchesText';
import { convertLength, convertToFeetAndInches } from '@/lib/input/lengthInput';
import { formatThicknessText } from '@/lib/input/thicknessInput';
import { isImperialUnit } from '@/lib/units/units';
import { i18n } from '@/locales/i18n';
import type { Currency } from '@/types/currency.types';
import type { DeviceLocale } from '@/types/locale.types';
import type { Pricing } from '@/types/project.types';
import type { Room, RoomShape } from '@/types/room.types';
import type { DecimalString, Unit } from '@/types/value.types';

import { formatMoney, formatNumber, getCurrencySymbol } from './numberFormat';

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats figures, with their units, for one locale. */
export function createFormatter(locale: DeviceLocale) {
  const { languageTag } = locale;
  const lengthUnits = i18n.t('units.length', { returnObjects: true });
  const areaUnits = i18n.t('units.area', { returnObjects: true });

  function formatFeetAndInches(lengthMm: number): string {
    const { feet, inches } = convertToFeetAndInches(lengthMm, 2);
    const feetText = `${formatNumber(feet.toFixed(), languageTag)} ${lengthUnits.ftin}`;
    if (inches.isZero()) return feetText;
    const inchesText = `${formatInchesText(inches, locale)} ${lengthUnits.in}`;
    return feet.isZero() ? inchesText : `${feetText} ${inchesText}`;
  }

  function formatLength(lengthMm: number, unit: Unit): string {
    if (unit === 'ftin') return formatFeetAndInches(lengthMm);
    const value = formatNumber(convertLength(lengthMm, unit).toFixed(), languageTag);
    return `${value} ${lengthUnits[unit]}`;
  }

  function formatDimensions(shape: RoomShape, unit: Unit): string {
    if (shape.shapeKind === 'polygon') return i18n.t('sideCount', { count: shape.vertices.length });
    return `${formatLength(shape.lengthMm, unit)} × ${formatLength(shape.widthMm, unit)}`;
  }

  const formatPercent = (pct: DecimalString) => `${formatNumber(pct, languageTag)}%`;
  const formatPrice = (price: DecimalString, currency: Currency) =>
    formatMoney(roundPriceForDisplay(price), currency, languageTag);
  const formatRate = (price: DecimalString, { currency, displayUnit }: Pricing) =>
    `${formatPrice(price, currency)}/${areaUnits[displayUnit]}`;

  /** Returns a room's own buffer and price, or an empty string when it inherits both. */
  function formatOverrides(
    { bufferOverride, priceOverride }: Pick<Room, 'bufferOverride' | 'priceOverride'>,
    pricing: Pricing,
  ): string {
    const buffer = bufferOverride === null ? [] : [formatPercent(bufferOverride)];
    const price = priceOverride === null ? [] : [formatRate(priceOverride, pricing)];
    return [...buffer, ...price].join(' · ');
  }

  return {
    locale,
    formatPercent,
    formatPrice,
    formatRate,
    formatOverrides,
    formatLength,
    formatDimensions,
    formatNumber: (value: DecimalString) => formatNumber(value, languageTag),
    formatArea: (area: DecimalString, unit: Unit) =>
      `${formatNumber(area, languageTag)} ${areaUnits[unit]}`,
    formatMoney: (amount: DecimalString, currency: Currency) =>
      formatMoney(amount, currency, languageTag),
    formatThickness: (thicknessMm: number, unit: Unit) =>
      isImperialUnit(unit)
        ? `${formatThicknessText(thicknessMm, unit, locale)} ${lengthUnits.in}`
        : formatLength(thicknessMm, 'mm'),
    getAreaUnit: (unit: Unit) => areaUnits[unit],
    getCurrencySymbol: (currency: Currency) => getCurrencySymbol(currency, languageTag),
  };
}
