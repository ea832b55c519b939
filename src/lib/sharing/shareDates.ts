import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

import { i18n } from '@/locales/i18n';

/** Returns a date such as "Jan 8, 2027". */
export const formatShareDate = (timestamp: string) => format(timestamp, 'PP');

/** Returns "Shared today at 9:12 AM" or "Shared Jan 8, 2027 at 09:12", on the locale's clock. */
export function formatSharedAt(timestamp: string, languageTag: string): string {
  const time = new Date(timestamp).toLocaleTimeString(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return isToday(timestamp)
    ? i18n.t('sharing:status.sharedToday', { time })
    : i18n.t('sharing:status.sharedOn', { date: formatShareDate(timestamp), time });
}
