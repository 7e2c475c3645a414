// Compares the entities with a freshly migrated database. Takes the arguments of `typeorm migration:generate`.
import { spawnSync } from 'node:child_process';
import { dropDatabase, prepareDatabase } from '../dev/database.js';
import { exitWithError } from '../src/common/errors.js';

const databaseName = `wakefront_migration_${process.pid}`;
try {
  const databaseUrl = await prepareDatabase(databaseName).catch(exitWithError);
  const typeormArguments = [
    'migration:generate',
    '--pretty',
    '--dataSource',
    'scripts/typeorm-data-source.ts',
  ];
  const { status } = spawnSync(
    process.execPath,
    [...process.execArgv, 'node_modules/typeorm/cli.js', ...typeormArguments, ...process.argv.slice(2)],
    { stdio: 'inherit', env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  process.exitCode = status ?? 1;
} finally {
  await dropDatabase(databaseName);
}
