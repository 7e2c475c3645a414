import { type ChildProcess, execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';

interface DevServerProcess {
  child: ChildProcess;
  /** The addresses and test logins once the server is ready, or null if it exited first. */
  summary: Promise<string | null>;
}

/** Compiles the server with its dev entry. Every end-to-end test starts it, and compiled code starts faster. */
export function buildDevServer(): void {
  // Migrations are found by file name, so the output of a deleted one must not remain.
  rmSync('server/dist-dev', { recursive: true, force: true });
  const tscArguments = ['node_modules/typescript/bin/tsc', '--project', 'tsconfig.dev.json'];
  execFileSync(process.execPath, tscArguments, { cwd: 'server', stdio: 'inherit' });
}

export function spawnDevServer(
  environment: Record<string, string>,
  execArgv: string[] = [],
): DevServerProcess {
  const child = fork('dist-dev/dev/main.js', {
    cwd: 'server',
    execArgv,
    env: { ...process.env, ...environment },
  });
  const summary = Promise.race([
    once(child, 'message').then(([message]) => String(message)),
    once(child, 'exit').then(() => null),
  ]);
  return { child, summary };
}
