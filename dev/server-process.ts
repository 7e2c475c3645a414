import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';

interface DevServerProcess {
  child: ChildProcess;
  /** The addresses and test logins once the server is ready, or null if it exited first. */
  summary: Promise<string | null>;
}

export function spawnDevServer(environment: Record<string, string>): DevServerProcess {
  const child = fork('dev/main.ts', {
    cwd: 'server',
    execArgv: ['--enable-source-maps', '--import', '@swc-node/register/esm-register'],
    env: { ...process.env, ...environment },
  });
  const summary = Promise.race([
    once(child, 'message').then(([message]) => String(message)),
    once(child, 'exit').then(() => null),
  ]);
  return { child, summary };
}
