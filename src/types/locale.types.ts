export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string;
  groupingSeparator: string;
}
