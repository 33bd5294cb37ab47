// Readers give undefined for a value that is absent, NaN for an unreadable one.

const FOOT_M = 0.3048;
/** No number, date or position is longer, so patterns never see more. */
export const LONGEST_VALUE = 80;

export const tidy = (value: number) => Math.round(value * 1e9) / 1e9;

export function number(text?: string) {
  if (!text?.trim()) {
    return undefined;
  }
  const value = +text;
  // Programs that format numbers in the user's locale write a decimal comma.
  return isNaN(value) ? +text.replace(',', '.') : value;
}

export const scaled = (value: number | undefined, factor: number) =>
  value === undefined ? undefined : tidy(value * factor);

/** Most programs write zero for "unknown". */
export const nonZero = (value?: number) => (value === 0 ? undefined : value);

const WITH_UNIT = /^\s*([-+]?[\d.,]+(?:e[-+]?\d+)?)\s*(\S*)\s*$/i;
const METRIC = /^(|m|l|kg|bar|%|°?c|s|sec|met(er|re|ro|ri)s?|mètres?)$/i;
const FEET = /^(ft\.?|feet|foot|'|pieds?|pies|piedi|fuß|fuss|voet)$/i;

/** A metric number that may carry its unit, or a length in feet. */
export function measure(text?: string) {
  if (!text?.trim()) {
    return undefined;
  }
  const [, digits, unit = ''] =
    WITH_UNIT.exec(text.trim().slice(0, LONGEST_VALUE)) ?? [];
  const value = number(digits) ?? NaN;
  if (METRIC.test(unit)) {
    return value;
  }
  return FEET.test(unit) ? tidy(value * FOOT_M) : NaN;
}

export const names = (text?: string) =>
  (text ?? '')
    .split(/[,;]/)
    .map(name => name.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

/** Programs without a position write 0/0. */
export const position = (lat?: number, lng?: number) =>
  lat === undefined || lng === undefined || (lat === 0 && lng === 0)
    ? {}
    : {lat, lng};

const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const DAY_FIRST = /^(\d\d?)\.(\d\d?)\.(\d{4})$/;
const TIME =
  /^(\d\d?)(?::(\d\d?)(?::(\d\d?))?|(\d\d)(\d\d)?)(?:[.,]\d+)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt|[-+].*)?$/i;

const twoDigits = (value: string | number) => String(value).padStart(2, '0');

export function day(text = '') {
  const iso = YEAR_FIRST.exec(text);
  const european = iso ? null : DAY_FIRST.exec(text);
  const [year, month, date] = iso
    ? [iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5]]
    : [european?.[3], european?.[2], european?.[1]];
  // The year 1 is how .NET programs write "no date".
  return year && month && date && year !== '0001'
    ? `${year}-${twoDigits(month)}-${twoDigits(date)}`
    : undefined;
}

function offsetMinutes(zone = '') {
  const parts = /^([-+])(\d\d):?(00|15|30|45)$/.exec(zone);
  if (!parts) {
    return undefined;
  }
  const minutes = Number(parts[2]) * 60 + Number(parts[3]);
  return parts[1] === '-' ? 0 - minutes : minutes;
}

/**
 * The wall clock's digits, never shifted. `Z` gives no offset, since programs
 * put it after local times. Unreadable text is passed on, to be refused by name.
 */
export function start(dateText?: string, timeText = '0:00') {
  const date = day(dateText);
  const time = TIME.exec(timeText.slice(0, LONGEST_VALUE));
  if (!date || !time) {
    return {startAt: dateText && `${dateText} ${timeText}`};
  }
  const half = time[6]?.toLowerCase();
  const hour = half
    ? (Number(time[1]) % 12) + (half === 'p' ? 12 : 0)
    : Number(time[1]);
  const clock = [hour, time[2] ?? time[4] ?? 0, time[3] ?? time[5] ?? 0];
  return {
    startAt: `${date}T${clock.map(twoDigits).join(':')}`,
    utcOffsetMin: offsetMinutes(time[7]),
  };
}

/** Splits an ISO 8601 date and time. */
export function dateAndTime(text?: string) {
  const [, date, time] =
    /^([^T\s]+)[T\s]*(.+)?$/i.exec(text?.slice(0, LONGEST_VALUE) ?? '') ?? [];
  return [date, time] as const;
}
