import { describe, expect, it } from 'vitest';
import { createVessel } from '../../../test/support/vessels.js';
import { describeFeedCheck } from './check-feed.js';
import { SourceMonitor } from './source-monitor.js';

const SILENT = { ...new SourceMonitor().getHealth(0), isConnected: true };
const WORKING = { ...SILENT, acceptedCount: 10, delayS: 2 };

describe('describeFeedCheck', () => {
  it('tells what a working source hears and where', () => {
    expect(describeFeedCheck('tcp://a.test:1', WORKING, [createVessel()])).toEqual({
      isUsable: true,
      lines: [
        'tcp://a.test:1',
        '  Records accepted: 10',
        '  Records rejected: 0',
        '  Delay: 2 s',
        '  Vessels: 1 (1 under way, 1 with a known length)',
        '    Puget Sound: 1, latitude 47.66 to 47.66, longitude -122.46 to -122.46',
      ],
    });
  });

  it.each([
    [{ ...SILENT, isConnected: false, lastError: 'HTTP status 401' }, 'Not connected: HTTP status 401'],
    [SILENT, 'Nothing has arrived'],
    [{ ...SILENT, rejectedCounts: { ...SILENT.rejectedCounts, invalid: 5 } }, '5 of 5 records are invalid'],
    [{ ...SILENT, rejectedCounts: { ...SILENT.rejectedCounts, wrongDate: 5 } }, 'Set the clock'],
    [{ ...SILENT, rejectedCounts: { ...SILENT.rejectedCounts, uncovered: 5 } }, 'outside the coverage'],
    [{ ...WORKING, clockLeadS: 90 }, 'The clock is 90 s ahead'],
    [{ ...WORKING, delayS: 200 }, 'Fixes are 200 s old'],
  ])('names the problem %#', (health, problem) => {
    expect(describeFeedCheck('', health, []).lines.at(-1)).toContain(problem);
  });
});
