import { range } from 'es-toolkit';
import { clearFailureLog, logFailure, readFailureLog } from '@/storage/failure-log';
import { fillStorage } from '../support/storage';

beforeEach(clearFailureLog);

describe('the failure log', () => {
  it('counts a repeated failure in one entry', async () => {
    logFailure('Upload rating', new TypeError('x is undefined'));
    await readFailureLog();
    logFailure('Upload rating', new TypeError('x is undefined'));
    expect(await readFailureLog()).toMatchObject([
      { operation: 'Upload rating', message: 'TypeError: x is undefined', count: 2 },
    ]);
  });

  it('keeps the latest 100 entries', async () => {
    for (const index of range(105)) logFailure('Test', index);
    expect((await readFailureLog()).map(({ message }) => Number(message))).toEqual(range(5, 105));
  });

  it('lists a failure while storage is full', async () => {
    const restoreStorage = fillStorage();
    logFailure('Test', 'full');
    expect(await readFailureLog().finally(restoreStorage)).toHaveLength(1);
  });
});
