export const buddies = {
  problems: {},
} as const;
