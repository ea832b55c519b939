import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { i18n } from '@/locales/i18n';

/** Returns "Today", "Yesterday", "Jan 3" or "Jan 3, 2025". */
export function formatRelativeDay(timestamp: string): string {
  if (isToday(timestamp)) return i18n.t('dates.today');
  if (isYesterday(timestamp)) return i18n.t('dates.yesterday');
  return format(timestamp, isThisYear(timestamp) ? 'MMM d' : 'MMM d, y');
}
