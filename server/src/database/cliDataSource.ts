import { databaseConfigSchema, loadEnvironment, parseConfigOrExit } from '../config.js';
import { createDataSource } from './dataSource.js';

const { DATABASE_URL } = parseConfigOrExit(databaseConfigSchema, loadEnvironment());

/** The data source for TypeORM's migration commands. */
export default createDataSource(DATABASE_URL);
