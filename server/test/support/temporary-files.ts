import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes a file that is deleted when the current test ends, and returns its path. */
export async function writeTemporaryFile(name: string, content: string | Uint8Array) {
  const directory = await mkdtemp(join(tmpdir(), 'wakefront-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, name);
  await writeFile(path, content);
  return path;
}
