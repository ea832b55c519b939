import { CURRENCIES, type Currency } from '@/types/currency.types';

/** Lower-case symbols without full stops. The most common currency of each symbol is first. */
// prettier-ignore
const SYMBOLS: Record<string, readonly Currency[]> = {
  $: [
    'USD', 'ARS', 'AUD', 'BRL', 'CAD', 'CLP', 'COP', 'DOP', 'HKD', 'JMD', 'MXN', 'NZD', 'SGD',
    'TWD', 'UYU',
  ],
  us$: ['USD'], a$: ['AUD'], au$: ['AUD'], c$: ['CAD'], ca$: ['CAD'], hk$: ['HKD'], j$: ['JMD'],
  mx$: ['MXN'], nt$: ['TWD'], nz$: ['NZD'], r$: ['BRL'], rd$: ['DOP'], s$: ['SGD'],
  '€': ['EUR'], '£': ['GBP', 'EGP'], 'e£': ['EGP'], '¥': ['JPY', 'CNY'],
  '円': ['JPY'], '元': ['CNY'], '₹': ['INR'], '₩': ['KRW'], '₪': ['ILS'], '₫': ['VND'],
  '₱': ['PHP'], '₦': ['NGN'], '₴': ['UAH'], '₺': ['TRY'], '₽': ['RUB'], '฿': ['THB'],
  '₸': ['KZT'], '₾': ['GEL'], '₡': ['CRC'], '₲': ['PYG'], '৳': ['BDT'], 'gh₵': ['GHS'],
  kr: ['SEK', 'DKK', 'ISK', 'NOK'], rs: ['INR', 'LKR', 'NPR', 'PKR'], 'zł': ['PLN'], 'kč': ['CZK'],
  fr: ['CHF'], ft: ['HUF'], kd: ['KWD'], ksh: ['KES'], lei: ['RON'], r: ['ZAR'], rm: ['MYR'],
  rp: ['IDR'], 's/': ['PEN'], tl: ['TRY'],
};

const CURRENCIES_BY_SYMBOL = new Map<string, readonly Currency[]>([
  ...Object.entries(SYMBOLS),
  ...CURRENCIES.map((currency) => [currency.toLowerCase(), [currency]] as const),
]);

/** Returns the currencies that a symbol or ISO code can stand for. */
export function findCurrencies(symbol: string): readonly Currency[] {
  return CURRENCIES_BY_SYMBOL.get(symbol.normalize('NFKC').toLowerCase().replace(/\.$/, '')) ?? [];
}
