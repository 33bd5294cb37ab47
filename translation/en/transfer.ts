export const transfer = {
  problems: {},
} as const;
