import { createTemporaryDatabase, dropTemporaryDatabase } from './database.js';
import { exitWithDatabaseHelp, exitWithError } from './exitWithError.js';

const [command, databaseUrl] = process.argv.slice(2);

if (command === 'create') {
  console.log(await createTemporaryDatabase().catch(exitWithDatabaseHelp));
} else if (command === 'drop' && databaseUrl) {
  await dropTemporaryDatabase(databaseUrl).catch(exitWithError);
} else {
  exitWithError('Usage: npm run database:create | npm run database:drop -- URL');
}
