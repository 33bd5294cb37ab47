export const certifications = {
  problems: {},
} as const;
