/** The driver's own error; Drizzle's wrapper quotes the query's values. */
export const databaseCause = (error: unknown) =>
  error instanceof Error && 'params' in error && error.cause
    ? error.cause
    : error;

export const isUniqueViolation = (error: unknown) =>
  (databaseCause(error) as {code?: string} | undefined)?.code === '23505';

export class DataFolderInUse extends Error {
  constructor(folder: string) {
    super(`Another process is using the database in ${folder}.`);
  }
}
