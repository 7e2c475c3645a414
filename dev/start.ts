// Starts the dev server and, once it is ready, Expo for dev/browser or dev/phone. When one ends, so does the other.
import './check-server-packages';
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { HEADLESS_EXPO_ENVIRONMENT, OFFLINE_EXPO_ENVIRONMENT } from './expo-environment';
import { buildDevServer, spawnDevServer } from './server-process';

const API_PORT = Number(process.env.PORT ?? 3000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
const isPhone = process.argv[2] === 'phone';
const children: ChildProcess[] = [];

async function checkPortIsFree(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop the program that holds it, or set ${variableName}.`);
  });
  await once(server.close(), 'close');
}

function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address)
    throw new Error('This computer has no network address. Join the Wi-Fi network that the phone is on.');
  return address;
}

function stopChildren(): void {
  for (const child of children) child.kill();
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.once('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

async function startDevEnvironment(): Promise<void> {
  await checkPortIsFree(API_PORT, 'PORT');
  await checkPortIsFree(API_PORT + 1, 'PORT (the dev controls use the next port)');
  await checkPortIsFree(PREVIEW_PORT, 'PREVIEW_PORT');
  const apiUrl = `http://${isPhone ? getLocalNetworkAddress() : '127.0.0.1'}:${API_PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;

  console.log('Starting the server…');
  buildDevServer();
  const server = spawnDevServer(
    {
      PORT: String(API_PORT),
      DEV_API_HOST: isPhone ? '0.0.0.0' : '127.0.0.1',
      DEV_PREVIEW_ORIGIN: previewUrl,
    },
    ['--enable-source-maps'],
  );
  superviseChild(server.child);
  const serverSummary = await server.summary;
  if (serverSummary === null) return;

  console.log(`\n${isPhone ? '' : `App preview: ${previewUrl}\n`}${serverSummary}\n`);
  const expoArguments = ['start', isPhone ? 'dev/phone' : 'dev/browser', '--port', String(PREVIEW_PORT)];
  const expoEnvironment = isPhone ? OFFLINE_EXPO_ENVIRONMENT : HEADLESS_EXPO_ENVIRONMENT;
  superviseChild(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
      stdio: 'inherit',
      env: { ...process.env, ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
    }),
  );
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
startDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
