export const account = {
  problems: {},
} as const;
