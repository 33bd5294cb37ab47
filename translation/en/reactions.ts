export const reactions = {
  problems: {},
} as const;
