import { describe, expect, it } from 'vitest';
import { startTestServer } from './support/test-server.js';

describe('GET /health', () => {
  it('answers 200 while the database answers', async () => {
    const { http } = await startTestServer();
    expect((await http.get('/health')).status).toBe(200);
  });

  it('answers 503 without the database', async () => {
    const { http, dataSource } = await startTestServer();
    await dataSource.destroy();
    expect((await http.get('/health')).status).toBe(503);
  });
});
