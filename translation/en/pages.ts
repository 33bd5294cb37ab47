export const pages = {
  problems: {},
} as const;
