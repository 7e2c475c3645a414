import which from 'which';

/** The headless shell comes first, because it starts a page with less work than the full browser. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** Returns the installed Chromium's executable, or exits with the fix. Playwright downloads no browser here. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const path = candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
  if (path) return path;
  console.error(
    `Chromium was not found as ${candidates.join(' or ')}. Install it, or set CHROMIUM_PATH to its executable.`,
  );
  process.exit(1);
}
