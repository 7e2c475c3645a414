import { recordUsageEvent, reportUsage, setUsageEnabled } from '@/usage/hooks/useUsage';
import { signInTestUser } from '../support/account';
import { installFakeApi } from '../support/fake-api';

describe('usage counts', () => {
  it('does not report an event twice', async () => {
    const requests = installFakeApi({ 'POST /usage': {} });
    recordUsageEvent('spot_saved');

    await reportUsage();
    await reportUsage();

    expect(requests).toHaveLength(1);
  });

  it('reports repeated events as a total', async () => {
    const requests = installFakeApi({ 'POST /usage': {} });
    recordUsageEvent('spot_saved');
    recordUsageEvent('spot_saved');

    await reportUsage();

    expect(requests.map(({ data }) => JSON.parse(data))).toEqual([
      { counts: [{ event: 'spot_saved', count: 2 }] },
    ]);
  });

  it('sends no token', async () => {
    const requests = installFakeApi({ 'POST /usage': {} });
    await signInTestUser();
    recordUsageEvent('app_opened');

    await reportUsage();

    expect(requests.map(({ headers }) => headers.Authorization)).toEqual([undefined]);
  });

  it('discards unreported events on opting out', async () => {
    const requests = installFakeApi({ 'POST /usage': {} });
    recordUsageEvent('app_opened');

    setUsageEnabled(false);
    await reportUsage();

    expect(requests).toEqual([]);
  });

  it('records no event after opting out', async () => {
    const requests = installFakeApi({ 'POST /usage': {} });
    setUsageEnabled(false);

    recordUsageEvent('spot_saved');
    await reportUsage();

    expect(requests).toEqual([]);
  });
});
