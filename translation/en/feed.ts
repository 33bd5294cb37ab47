export const feed = {
  problems: {},
} as const;
