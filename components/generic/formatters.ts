import type {TFunction} from 'i18next';
import {
  DAY,
  HOUR,
  MINUTE,
  localWallClock,
  wallClockMs,
} from '../../models/time';
import {
  UNITS,
  roundTo,
  type Quantity,
  type UnitSystem,
} from '../../models/units';

const DATE_STYLES = {
  date: {year: 'numeric', month: 'short', day: 'numeric'},
  longDate: {weekday: 'short', year: 'numeric', month: 'long', day: 'numeric'},
  time: {hour: 'numeric', minute: '2-digit'},
  monthYear: {year: 'numeric', month: 'long'},
  month: {month: 'short'},
  weekday: {weekday: 'short'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** A wall clock, a plain date (`YYYY-MM-DD`) or an instant (ending in `Z`). */
type When = string;

function wallClockOf(when: When) {
  if (when.endsWith('Z')) {
    return localWallClock(new Date(when));
  }
  return when.length === 10 ? `${when}T00:00:00` : when;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function createFormatters(
  locale: string,
  system: UnitSystem,
  t: TFunction,
) {
  const units = UNITS[system];
  // Intl formatters are slow to build on Hermes, so each is built at first use.
  const numberFormats: Intl.NumberFormat[] = [];

  const number = (value: number, decimals = 0) =>
    (numberFormats[decimals] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits: decimals,
    })).format(roundTo(value, decimals));

  const measure = (quantity: Quantity) => (metricValue: number) => {
    const {fromMetric, decimals, symbol} = units[quantity];
    return `${number(fromMetric(metricValue), decimals)} ${symbol}`;
  };

  // Formatting the digits as UTC keeps the device's zone out of a wall clock.
  const dateStyle = (style: keyof typeof DATE_STYLES) => {
    let format: Intl.DateTimeFormat | undefined;
    return (when: When) =>
      (format ??= new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      })).format(wallClockMs(wallClockOf(when)));
  };
  const date = dateStyle('date');
  const time = dateStyle('time');
  const minutes = (seconds: number) =>
    t('common.time.minutes', {minutes: number(seconds / 60)});

  return {
    locale,
    system,
    units,
    number,
    depth: measure('depth'),
    temperature: measure('temperature'),
    pressure: measure('pressure'),
    weight: measure('weight'),
    gasRate: measure('gasRate'),
    /** From metres, in km or miles. */
    distance: measure('distance'),
    coordinates: (lat: number, lng: number) =>
      `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    date,
    time,
    longDate: dateStyle('longDate'),
    monthYear: dateStyle('monthYear'),
    month: dateStyle('month'),
    weekday: dateStyle('weekday'),
    dateTime: (when: When) => `${date(when)} · ${time(when)}`,
    /** "75 min", as divers give one dive. */
    minutes,
    /** "1 h 15 min", for totals and intervals. */
    duration(seconds: number) {
      const total = Math.round(seconds / 60);
      const hours = number(Math.floor(total / 60));
      if (total < 60) {
        return minutes(seconds);
      }
      return total % 60 === 0 || total >= 6000
        ? t('common.time.hours', {hours})
        : t('common.time.hoursMinutes', {hours, minutes: total % 60});
    },
    /** "12:05", a moment in a dive or a video. */
    elapsed(seconds: number) {
      const whole = Math.round(seconds);
      return `${Math.floor(whole / 60)}:${twoDigits(whole % 60)}`;
    },
    /** "Today", "Yesterday" or the date. */
    day(when: When, now = Date.now()) {
      const dayOf = (wallClock: string) =>
        Math.floor(wallClockMs(wallClock) / DAY);
      const age =
        dayOf(localWallClock(new Date(now))) - dayOf(wallClockOf(when));
      return (
        [t('common.time.today'), t('common.time.yesterday')][age] ?? date(when)
      );
    },
    /** "5 min ago" for an instant, and its date after a week. */
    relative(instant: string, now = Date.now()) {
      const age = now - Date.parse(instant);
      if (age < MINUTE) {
        return t('common.time.now');
      }
      if (age < HOUR) {
        return t('common.time.minutesAgo', {count: Math.floor(age / MINUTE)});
      }
      if (age < DAY) {
        return t('common.time.hoursAgo', {count: Math.floor(age / HOUR)});
      }
      return age < 7 * DAY
        ? t('common.time.daysAgo', {count: Math.floor(age / DAY)})
        : date(instant);
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
