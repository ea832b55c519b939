import { DATABASE_URL } from './database.js';

function describeError(error: unknown): string {
  // A host with several addresses fails with an AggregateError whose own message is empty.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Prints the error without its stack trace and exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

export function exitWithDatabaseHelp(error: unknown): never {
  exitWithError(
    [
      `Cannot use PostgreSQL at ${new URL(DATABASE_URL).host}: ${describeError(error)}`,
      'Start PostgreSQL and create the development role as a superuser:',
      `  psql postgres -c "CREATE ROLE floorsum LOGIN CREATEDB PASSWORD 'floorsum'"`,
      'Or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE for a role with CREATEDB.',
    ].join('\n'),
  );
}
