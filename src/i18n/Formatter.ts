import type { TFunction } from 'i18next';

import { ApiError } from '../domain/ApiError';
import {
  convertTemperature,
  type TemperatureUnit,
} from '../domain/temperature';
import { errors } from './en/errors';
import type { format } from './en/format';

const MAX_DURATION_HOURS = 99;
const MINUS_SIGN = '−';

type Unit = keyof typeof format.units;

export interface FormattedValue {
  /** The number alone, or a dash when it is missing. */
  value: string;
  /** Empty when the value is missing. */
  unit: string;
  /** Value and unit together. */
  text: string;
  /** For screen readers. */
  spoken: string;
}

/** Turns values into words and numbers of the user's locale. Null is shown as missing, never as 0. */
export class Formatter {
  /** Constructing an `Intl.NumberFormat` is slow on Hermes. The index is the count of fraction digits. */
  private readonly numberFormats: Intl.NumberFormat[] = [];

  constructor(
    private readonly t: TFunction,
    readonly languageTag: string,
    private readonly temperatureUnit: TemperatureUnit,
  ) {}

  formatNumber(value: number, maximumFractionDigits = 0): string {
    const numberFormat = (this.numberFormats[maximumFractionDigits] ??=
      new Intl.NumberFormat(this.languageTag, {
        maximumFractionDigits,
      }));
    const magnitude = numberFormat.format(Math.abs(value));
    const isNegative = Math.round(value * 10 ** maximumFractionDigits) < 0;
    return isNegative ? MINUS_SIGN + magnitude : magnitude;
  }

  formatQuantity(
    value: number | null,
    unit: Unit,
    maximumFractionDigits = 0,
  ): FormattedValue {
    return value === null
      ? this.formatMissing()
      : this.attachUnit(this.formatNumber(value, maximumFractionDigits), unit);
  }

  /** Signed: positive while charging. */
  formatNetWatts(watts: number | null): FormattedValue {
    return watts !== null && Math.round(watts) > 0
      ? this.attachUnit(`+${this.formatNumber(watts)}`, 'watts')
      : this.formatQuantity(watts, 'watts');
  }

  formatTemperature(tempC: number | null): FormattedValue {
    const value =
      tempC === null ? null : convertTemperature(tempC, this.temperatureUnit);
    // Rounding 44.6 up would show the warning threshold without its warning.
    return this.formatQuantity(
      value === null ? null : Math.floor(value),
      this.temperatureUnit,
    );
  }

  formatDuration(totalMinutes: number | null): FormattedValue {
    if (totalMinutes === null) {
      return this.formatMissing();
    }
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    const isCapped = totalMinutes > MAX_DURATION_HOURS * 60;
    const text = isCapped
      ? this.t('format.durationCapped', { hours: MAX_DURATION_HOURS })
      : this.t('format.duration', { hours, minutes });
    const spoken = isCapped
      ? this.t('format.durationCappedSpoken', { hours: MAX_DURATION_HOURS })
      : `${this.t('format.hours', { count: hours })} ${this.t('format.minutes', { count: minutes })}`;
    return { value: text, unit: '', text, spoken };
  }

  formatAge(minutes: number): string {
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) {
      return this.t('format.justNow');
    }
    if (hours < 1) {
      return this.t('format.minutesAgo', { count: minutes });
    }
    return hours < 24
      ? this.t('format.hoursAgo', { count: hours })
      : this.t('format.daysAgo', { count: Math.floor(hours / 24) });
  }

  formatDate(
    time: number | string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    return new Intl.DateTimeFormat(this.languageTag, options).format(
      new Date(time),
    );
  }

  formatError(error: unknown): string {
    if (!(error instanceof ApiError)) {
      return this.t('errors.unknown');
    }
    if (error.code === 'rate_limited' && error.retryAfterSeconds) {
      const minutes = Math.ceil(error.retryAfterSeconds / 60);
      const duration =
        minutes > 60
          ? this.t('format.hours', { count: Math.ceil(minutes / 60) })
          : this.t('format.minutes', { count: minutes });
      return this.t('errors.rateLimitedFor', { duration });
    }
    return this.t(
      `errors.${hasErrorMessage(error.code) ? error.code : 'unknown'}`,
    );
  }

  private attachUnit(value: string, unit: Unit): FormattedValue {
    const symbol = this.t(`format.units.${unit}`);
    return {
      value,
      unit: symbol,
      text: `${value} ${symbol}`,
      spoken: this.t(`format.spokenUnits.${unit}`, { value }),
    };
  }

  private formatMissing(): FormattedValue {
    const text = this.t('format.missing');
    return {
      value: text,
      unit: '',
      text,
      spoken: this.t('format.missingSpoken'),
    };
  }
}

function hasErrorMessage(
  code: string,
): code is Exclude<keyof typeof errors, 'rateLimitedFor'> {
  return Object.keys(errors).includes(code);
}
