import { US_LOCALE } from '@dev/testing/locales';

import { createDefaultSettings } from './defaultSettings';

test.each([
  ['US', 'USD', 'ftin', 'USD'],
  ['IN', 'INR', 'm', 'INR'],
  ['BT', 'BTN', 'm', 'USD'],
  [null, null, 'm', 'USD'],
])(
  'region %s with currency %s starts in %s and %s',
  (regionCode, currencyCode, defaultUnit, defaultCurrency) => {
    expect(createDefaultSettings({ ...US_LOCALE, regionCode, currencyCode })).toMatchObject({
      defaultUnit,
      defaultCurrency,
    });
  },
);
