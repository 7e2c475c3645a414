import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';
import { encodeAisStream } from '../../dev/feed/ais-encoder.js';
import { createRecord } from '../support/nmea.js';
import { PROCESS_TEST_TIMEOUT_MS } from '../support/server-process.js';

const API_KEY = 'secret-key';

function createCertificate() {
  const directory = mkdtempSync(join(tmpdir(), 'wakefront-tls-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const [keyPath, certificatePath] = [join(directory, 'key.pem'), join(directory, 'certificate.pem')];
  const options = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...options.split(' '), '-keyout', keyPath, '-out', certificatePath], {
    stdio: 'pipe',
  });
  return { key: readFileSync(keyPath), cert: readFileSync(certificatePath), certificatePath };
}

/** Starts an AISStream server with a self-signed certificate, which sends one ship to each subscriber. */
async function startTlsSource() {
  const { key, cert, certificatePath } = createCertificate();
  const server = createServer({ key, cert }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const receivedKeys: string[] = [];
  new WebSocketServer({ server }).on('connection', (socket) =>
    socket.once('message', (data) => {
      receivedKeys.push(JSON.parse(data.toString()).APIKey);
      socket.send(encodeAisStream(createRecord(), 'position', Date.now()));
    }),
  );
  const { port } = server.address() as AddressInfo;
  return {
    url: `wss://:${API_KEY}@127.0.0.1:${port}/stream#format=aisstream`,
    certificatePath,
    receivedKeys,
  };
}

/** Returns the output of `check-feed`. Node reads NODE_EXTRA_CA_CERTS only at start, so it needs its own process. */
function checkFeed(url: string, environment: NodeJS.ProcessEnv = {}) {
  const command = ['src/cli.ts', 'check-feed', url, '--seconds', '5'];
  return new Promise<string>((resolve) =>
    execFile(
      'npm',
      ['run', '--silent', 'execute', '--', ...command],
      { env: { ...process.env, ...environment } },
      (_error, stdout, stderr) => resolve(stdout + stderr),
    ),
  );
}

describe('a wss:// source', { timeout: PROCESS_TEST_TIMEOUT_MS }, () => {
  it('delivers ships when its certificate is trusted', async () => {
    const { url, certificatePath } = await startTlsSource();
    expect(await checkFeed(url, { NODE_EXTRA_CA_CERTS: certificatePath })).toContain('Vessels: 1 ');
  });

  it('is not sent the key when its certificate is not trusted', async () => {
    const { url, receivedKeys } = await startTlsSource();
    expect(await checkFeed(url)).toMatch(/Not connected: self.signed certificate/);
    expect(receivedKeys).toEqual([]);
  });
});
