export const chat = {
  problems: {},
} as const;
