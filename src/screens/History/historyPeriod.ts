import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { Formatter } from '../../i18n/Formatter';
import type {
  GetHistoryParams,
  History,
} from '../../networking/generated/server';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Formats the station's local date as it is, whatever the phone's time zone. */
export function formatLocalDate(
  formatter: Formatter,
  options: Intl.DateTimeFormatOptions,
  localDate: string,
): string {
  return formatter.formatDate(`${localDate}T00:00:00Z`, {
    ...options,
    timeZone: 'UTC',
  });
}

/** Moves by `offset` periods. Reaching `today` drops the date, so that the screen follows midnight again. */
export function shiftPeriod(
  { period, date }: GetHistoryParams,
  today: string,
  offset: number,
): GetHistoryParams {
  const shiftedDate = dayjs(date ?? today)
    .add(offset, period)
    .format(DATE_FORMAT);
  return shiftedDate < today ? { period, date: shiftedDate } : { period };
}

export function includesToday({ endDate, today }: History): boolean {
  return endDate >= today;
}

export function formatPeriod(
  { period, startDate, endDate, today }: History,
  formatter: Formatter,
  t: TFunction,
): string {
  const formatDay = (
    date: string,
    options: Intl.DateTimeFormatOptions = {},
  ): string =>
    formatLocalDate(
      formatter,
      {
        day: 'numeric',
        month: 'short',
        year: dayjs(date).isSame(today, 'year') ? undefined : 'numeric',
        ...options,
      },
      date,
    );

  if (period === 'month') {
    return formatLocalDate(
      formatter,
      { month: 'long', year: 'numeric' },
      startDate,
    );
  }
  if (period === 'week') {
    return t('history.range', {
      start: formatDay(startDate, { year: undefined }),
      end: formatDay(endDate),
    });
  }
  if (startDate === today) {
    return t('history.today');
  }
  return dayjs(today).diff(startDate, 'day') === 1
    ? t('history.yesterday')
    : formatDay(startDate, { weekday: 'short' });
}
