import type { DeviceLocale } from '@/types/locale.types';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  groupingSeparator: '.',
};
