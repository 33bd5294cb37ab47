export const people = {
  problems: {},
} as const;
