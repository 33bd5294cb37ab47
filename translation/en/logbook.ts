export const logbook = {
  problems: {},
} as const;
