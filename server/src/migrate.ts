import { exitWithError } from './common/errors.js';
import { runWithDataSource } from './database/run-with-data-source.js';

const migrations = await runWithDataSource((dataSource) => dataSource.runMigrations()).catch(exitWithError);
console.log(`Applied ${migrations.length} pending migrations`);
