import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Feedback } from '../src/feedback/feedback.entity.js';
import { FEEDBACK_RETENTION_MS } from '../src/feedback/feedback.service.js';
import { createInstallation } from './support/accounts.js';
import { startTestServer } from './support/test-server.js';

async function startWithInstallation() {
  const server = await startTestServer();
  const { headers } = await createInstallation(server);
  return {
    server,
    postFeedback: (body: object) => server.http.post('/feedback').set(headers).send(body),
    findFeedback: () => server.dataSource.manager.find(Feedback),
  };
}

describe('POST /feedback', () => {
  it('stores a coverage request from a signed-out rider', async () => {
    const { postFeedback, findFeedback } = await startWithInstallation();
    const feedback = { topic: 'coverage', text: "Cover Lake Erie 🌊'); --", lat: 42.1, lon: -80.1 };

    await postFeedback(feedback).expect(204);

    expect(await findFeedback()).toMatchObject([{ ...feedback, userId: null }]);
  });

  it('stores a repeated upload once', async () => {
    const { postFeedback, findFeedback } = await startWithInstallation();
    const feedback = { id: randomUUID(), text: 'Thanks' };

    await postFeedback(feedback).expect(204);
    await postFeedback(feedback).expect(204);

    expect(await findFeedback()).toHaveLength(1);
  });

  it.each([
    ['blank text', { text: '  ' }, 'text'],
    ['1,001 characters', { text: 'x'.repeat(1001) }, 'text'],
    ['a longitude without a latitude', { text: 'Here', lon: 1 }, 'lat'],
  ])('rejects %s', async (_name, feedback, field) => {
    const { postFeedback } = await startWithInstallation();

    expect((await postFeedback(feedback)).body.fieldErrors).toHaveProperty(field);
  });

  it('deletes feedback after the retention period', async () => {
    const { server, postFeedback, findFeedback } = await startWithInstallation();
    await postFeedback({ text: 'Thanks' }).expect(204);

    await server.advanceClock(FEEDBACK_RETENTION_MS + 1);

    expect(await findFeedback()).toEqual([]);
  });
});
