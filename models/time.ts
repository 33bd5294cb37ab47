import {z} from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970; a parameter wherever tests must move time. */
export type Clock = () => number;

/** A moment as ISO 8601 text in UTC. */
export const instantSchema = z.iso.datetime();

/** What a watch at the dive site read: `YYYY-MM-DDTHH:MM:SS`, with no zone. */
export const wallClockSchema = z.iso
  .datetime({local: true, precision: 0})
  .length(19);

/** Wall-clock digits as a number, for differences only: it is no real instant. */
export const wallClockMs = (wallClock: string) => Date.parse(`${wallClock}Z`);

export const wallClockFromMs = (ms: number) =>
  new Date(ms).toISOString().slice(0, 19);

/** The device's own wall clock at the given moment. */
export const localWallClock = (date: Date) =>
  wallClockFromMs(date.getTime() - date.getTimezoneOffset() * MINUTE);

/** A Date that shows these digits in the device's zone, for pickers. */
export const wallClockAsLocalDate = (wallClock: string) => new Date(wallClock);

/** A calendar day, `YYYY-MM-DD`. Such texts sort as their days do. */
export const daySchema = z.iso.date();

/** The day on the device's own calendar. */
export const localDay = (date: Date) => localWallClock(date).slice(0, 10);

/** The latest day that has begun anywhere on Earth, which is at UTC+14. */
export const latestDay = (now: number) =>
  wallClockFromMs(now + 14 * HOUR).slice(0, 10);
