import { execFileSync } from 'node:child_process';
import type { TestProject } from 'vitest/node';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../dev/database.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `wakefront_test_template_${project.name}_${process.pid}`;
  await createDatabaseIfAbsent(name);
  // TypeORM imports migration files itself, which needs the TypeScript loader of a separate process.
  execFileSync('npm', ['run', '--silent', 'execute', '--', 'src/migrate.ts'], {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(name) },
  });
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
