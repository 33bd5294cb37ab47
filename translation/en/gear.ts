export const gear = {
  problems: {},
} as const;
