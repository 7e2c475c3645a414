// Scores the recorded transits of mid Galveston Bay at 1 km, against the ships that its riders look for.
// Usage: npm run execute -- scripts/measure-channel-scores.ts MARINE_CADASTRE_FILE...
import { partition } from 'es-toolkit';
import { HOUR_MS } from '../src/common/units.js';
import { readMarineCadastre } from '../src/vessels/marine-cadastre.js';
import type { Vessel } from '../src/vessels/vessel.js';
import { getWakeHeightM, getWakeQuality, MIN_WAKE_SPEED_KN } from '../src/wakes/wake-model.js';
import { createWakeSource } from '../src/wakes/wake-source.js';

const MID_BAY_LAT = 29.52;
const DISTANCE_M = 1000;
const MIN_GOOD_QUALITY = 7;
const MIN_RIDERS_DISPLACEMENT_T = 95_000;
const MIN_RIDERS_SPEED_KN = 10;
/** A tanker's block coefficient times the density of seawater. */
const TONNES_PER_BOX_M3 = 0.8 * 1.025;

const transits: { isSought: boolean; quality: number }[] = [];
const previousFixes = new Map<number, Vessel>();
for (const path of process.argv.slice(2)) {
  for await (const fix of readMarineCadastre(path)) {
    const previous = previousFixes.get(fix.mmsi);
    previousFixes.set(fix.mmsi, fix);
    if (!previous || Math.abs(fix.timeMs - previous.timeMs) > HOUR_MS) continue;
    const hasCrossed = previous.lat < MID_BAY_LAT !== fix.lat < MID_BAY_LAT;
    if (!hasCrossed || fix.lengthM === null || fix.sog === null || fix.sog < MIN_WAKE_SPEED_KN) continue;
    const source = createWakeSource(fix, { ...fix, speedKn: fix.sog, courseDeg: fix.cog });
    const displacementT = source.lengthM * source.beamM * source.draughtM * TONNES_PER_BOX_M3;
    transits.push({
      isSought: displacementT >= MIN_RIDERS_DISPLACEMENT_T && fix.sog >= MIN_RIDERS_SPEED_KN,
      quality: getWakeQuality(getWakeHeightM(source, DISTANCE_M)),
    });
  }
}

const [sought, others] = partition(transits, ({ isSought }) => isSought);
for (const [name, group] of Object.entries({ sought, others })) {
  const goodCount = group.filter(({ quality }) => quality >= MIN_GOOD_QUALITY).length;
  const percentage = ((100 * goodCount) / group.length).toFixed(1);
  console.log(`${name}: ${goodCount} of ${group.length} (${percentage}%) score ${MIN_GOOD_QUALITY} or more`);
}
