import { setTimeout as sleep } from 'node:timers/promises';
import { Command, InvalidArgumentError } from 'commander';
import { noop } from 'es-toolkit';
import { SystemClock } from '../../common/clock.js';
import { SECOND_MS } from '../../common/units.js';
import { VesselTracker } from '../vessel-tracker.js';
import { describeFeedCheck, type FeedCheck } from './check-feed.js';
import { FeedSource } from './feed-source.js';
import { parseSourceList, type SourceSettings } from './source-settings.js';

const DEFAULT_DURATION_S = 20;
const MAX_DURATION_S = 3600;

export function createCheckFeedCommand(): Command {
  return new Command('check-feed')
    .description(
      'Listen to vessel sources, and print what each delivers and what is wrong. Needs no database.',
    )
    .argument('<url>', 'one or more addresses, as in VESSEL_FEED_URL')
    .option('--seconds <count>', 'how long to listen', parseDurationS, DEFAULT_DURATION_S)
    .action(async (url: string, { seconds }: { seconds: number }) => {
      const sources = parseSourceList(url);
      console.log(`Listening for ${seconds} s`);
      const checks = await Promise.all(sources.map((settings) => checkSource(settings, seconds)));
      for (const { lines } of checks) console.log(['', ...lines].join('\n'));
      if (checks.some(({ isUsable }) => !isUsable)) process.exitCode = 1;
    });
}

async function checkSource(settings: SourceSettings, durationS: number): Promise<FeedCheck> {
  const tracker = new VesselTracker();
  const source = new FeedSource(settings, tracker, new SystemClock(), noop);
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
    source.reader.startReading();
    await sleep(SECOND_MS);
  }
  source.reader.stopReading();
  return describeFeedCheck(settings.name, source.getHealth(), tracker.takeChanges().vessels);
}

function parseDurationS(text: string): number {
  const durationS = Number(text);
  if (Number.isInteger(durationS) && durationS >= 1 && durationS <= MAX_DURATION_S) return durationS;
  throw new InvalidArgumentError(`It must be a whole number from 1 to ${MAX_DURATION_S}.`);
}
