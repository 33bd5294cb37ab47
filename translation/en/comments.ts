export const comments = {
  problems: {},
} as const;
