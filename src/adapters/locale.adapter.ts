import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/types/locale.types';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupingSeparator: locale.digitGroupingSeparator ?? ',',
  };
}
