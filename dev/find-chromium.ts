import which from 'which';

/** Returns the installed Chromium's executable, or exits with the fix. Playwright downloads no browser here. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser'];
  const path = candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
  if (path) return path;
  console.error(
    `Chromium was not found as ${candidates.join(' or ')}. Install it, or set CHROMIUM_PATH to its executable.`,
  );
  process.exit(1);
}
