import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Returns the absolute path of a file in `server/data`, from the sources and from the build alike. */
export function resolveDataFile(relativePath: string): string {
  return require.resolve(`#data/${relativePath}`);
}
