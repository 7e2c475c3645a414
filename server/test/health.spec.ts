import { describe, expect, it } from 'vitest';
import { startTestServer } from './support/test-server.js';

describe('GET /health', () => {
  it('responds with 200 while the database responds', async () => {
    const { http } = await startTestServer();
    expect((await http.get('/health')).status).toBe(200);
  });

  it('responds with 503 without the database', async () => {
    const { http, dataSource } = await startTestServer();
    await dataSource.destroy();
    expect((await http.get('/health')).status).toBe(503);
  });
});

describe('GET /health/live', () => {
  it('responds with 200 without the database', async () => {
    const { http, dataSource } = await startTestServer();
    await dataSource.destroy();
    expect((await http.get('/health/live')).status).toBe(200);
  });
});
