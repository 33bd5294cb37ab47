import type {Dive} from '../dive';

const MILESTONES = [1, 10, 25, 50, 100, 250, 500, 1000, 2500, 5000, 10_000];

export const milestonesReached = (diveCount: number) =>
  MILESTONES.filter(milestone => milestone <= diveCount);

/** Dives from the day of certification on, that day included. */
export const divesSince = (dives: Pick<Dive, 'startAt'>[], day: string) =>
  dives.filter(dive => dive.startAt >= day).length;
