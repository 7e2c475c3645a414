import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { MAX_BODY_BYTES } from '../src/http/error.filter.js';
import { startTestServer } from './support/test-server.js';

const OVERSIZED_BODY = JSON.stringify({ handle: 'x'.repeat(MAX_BODY_BYTES) });
const TOO_LARGE_ERROR = { message: `Request body exceeds ${MAX_BODY_BYTES} bytes` };

describe('an unknown route', () => {
  it('responds with 404 and a message', async () => {
    const { http } = await startTestServer();

    await http.get('/harbors').expect(404, { message: 'Cannot GET /harbors' });
  });
});

describe('a response', () => {
  it('allows a browser to load no content from it', async () => {
    const { http } = await startTestServer();

    await http.get('/health').expect('content-security-policy', /default-src 'none'/);
  });

  it('forbids a browser to guess its type', async () => {
    const { http } = await startTestServer();

    await http.get('/health').expect('x-content-type-options', 'nosniff');
  });
});

describe('a request body', () => {
  it.each([
    ['is truncated', 'application/json', '{"handle":', 400, /JSON/],
    ['is not an object', 'application/json', '[]', 400, /expected object/],
    ['is not declared as JSON', 'text/plain', '{}', 400, /expected object/],
    ['has another character set', 'application/json; charset=latin1', '{}', 415, /charset/],
  ])('is rejected with the cause when it %s', async (_name, contentType, body, status, message) => {
    const { http } = await startTestServer();

    const response = await http.post('/auth/signin').type(contentType).send(body).expect(status);

    expect(response.body.message).toMatch(message);
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'may be empty with the type %s',
    async (type) => {
      const { http } = await startTestServer();

      await http.post('/installations').type(type).expect(201);
    },
  );

  it('is rejected past the size limit', async () => {
    const { http } = await startTestServer();

    await http.post('/auth/signin').type('json').send(OVERSIZED_BODY).expect(413, TOO_LARGE_ERROR);
  });

  it('is rejected when it inflates past the size limit', async () => {
    const { http } = await startTestServer();
    const request = http.post('/auth/signin').type('json').set('content-encoding', 'gzip');

    await request
      .serialize((body) => body)
      .send(gzipSync(OVERSIZED_BODY))
      .expect(413, TOO_LARGE_ERROR);
  });
});

describe('a path parameter', () => {
  it('is rejected when its percent-encoding is malformed', async () => {
    const { http } = await startTestServer();

    const response = await http.get('/predicted-routes/%E0%A4%A').expect(400);

    expect(response.body.message).toMatch(/not a valid url/);
  });
});
