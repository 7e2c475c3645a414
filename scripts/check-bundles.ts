// Exports the production entry for iOS and Android, and fails if a bundle holds what only development may use.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HEADLESS_EXPO_ENVIRONMENT } from '../dev/expo-environment';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|e2e|server)\//;

// The Hermes compiler has no build for Arm Linux, and the check needs only the source maps.
execFileSync('npx', ['expo', 'export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
  env: { ...process.env, ...HEADLESS_EXPO_ENVIRONMENT },
});

for (const platform of PLATFORMS) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources);
  // Confirms that the paths are relative to the project, without which the pattern would match nothing.
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
