import { currencySchema } from '@/types/currency.types';
import type { DeviceLocale } from '@/types/locale.types';
import type { ProjectFields } from '@/types/project.types';
import type { Settings } from '@/types/settings.types';

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    defaultUnit: locale.regionCode === 'US' ? 'ftin' : 'm',
    defaultCurrency: currencySchema.catch('USD').parse(locale.currencyCode),
    defaultBufferPct: '10',
    defaultAreaBasis: 'net',
    defaultLoadFactorPct: '0',
    appearance: 'system',
  };
}

export function createDefaultProjectFields(settings: Settings): ProjectFields {
  return {
    name: '',
    displayUnit: settings.defaultUnit,
    currency: settings.defaultCurrency,
    pricePerUnit: '0',
    priceUnit: settings.defaultUnit,
    bufferPct: settings.defaultBufferPct,
    areaBasis: settings.defaultAreaBasis,
    loadFactorPct: settings.defaultLoadFactorPct,
  };
}
