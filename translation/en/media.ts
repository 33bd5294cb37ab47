export const media = {
  problems: {},
} as const;
