export const sites = {
  problems: {},
} as const;
