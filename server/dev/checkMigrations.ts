import { createDataSource } from '../src/database/dataSource.js';
import { createTemporaryDatabase, dropTemporaryDatabase } from './database.js';
import { exitWithDatabaseHelp, exitWithError } from './exitWithError.js';

async function findMissingStatements(databaseUrl: string): Promise<string[]> {
  const dataSource = await createDataSource(databaseUrl).initialize();
  try {
    const { upQueries } = await dataSource.driver.createSchemaBuilder().log();
    return upQueries.map(({ query }) => query);
  } finally {
    await dataSource.destroy();
  }
}

const databaseUrl = await createTemporaryDatabase().catch(exitWithDatabaseHelp);
const missingStatements = await findMissingStatements(databaseUrl).finally(() =>
  dropTemporaryDatabase(databaseUrl),
);

if (missingStatements.length > 0) {
  exitWithError(
    `The entities need a migration with these statements:\n${missingStatements.join('\n')}`,
  );
}
console.log('The migrations match the entities.');
