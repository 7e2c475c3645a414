import { exitWithError } from './common/errors.js';
import { runWithConnection } from './database/run-with-data-source.js';

const migrations = await runWithConnection((dataSource) => dataSource.runMigrations()).catch(exitWithError);
console.log(`Applied ${migrations.length} pending migrations`);
