import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { downloadBody, redactUrl } from './download.js';

const LIMITS = { maxBytes: 1000, timeoutMs: 20_000 };

/** Starts a server that responds with the request's Authorization header, and returns its host and port. */
async function startEchoServer() {
  const server = createServer((request, response) => response.end(request.headers.authorization ?? 'none'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

describe('downloadBody', () => {
  it('sends the user and password of a URL as basic authentication', async () => {
    const body = await downloadBody(`http://kai:p%40ss@${await startEchoServer()}/`, LIMITS);

    expect(body.toString()).toBe(`Basic ${btoa('kai:p@ss')}`);
  });

  it('sends no authentication for a URL without a user', async () => {
    expect((await downloadBody(`http://${await startEchoServer()}/`, LIMITS)).toString()).toBe('none');
  });
});

describe('redactUrl', () => {
  it.each([
    ['the credentials', 'https://kai:secret@example.org/gtfs.zip'],
    ['the query string', 'https://example.org/gtfs.zip?key=secret'],
    ['both', 'https://kai:secret@example.org/gtfs.zip?key=secret'],
  ])('omits %s', (_name, url) => {
    expect(redactUrl(url)).toBe('https://example.org/gtfs.zip');
  });
});
