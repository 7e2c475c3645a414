// Renders the alarm tones of on-water mode into assets/. Run: npx tsx scripts/render-alarm-tones.ts
import { writeFileSync } from 'node:fs';
import { range } from 'es-toolkit';

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;
/** A beep that starts or stops abruptly clicks. */
const FADE_DURATION_S = 0.005;

// Engine noise lies mostly below 1 kHz, and a phone's speaker is loudest between 1 and 4 kHz.
// Each tone ends within a second, which is when its spoken warning starts.
const TONES = {
  danger: { frequenciesHz: [2600, 1950, 2600, 1950, 2600, 1950], beepDurationS: 0.13, gapDurationS: 0.02 },
  caution: { frequenciesHz: [1570, 1180], beepDurationS: 0.24, gapDurationS: 0.08 },
};

function createBeep(frequencyHz: number, beepDurationS: number, gapDurationS: number): number[] {
  return range(Math.round((beepDurationS + gapDurationS) * SAMPLE_RATE_HZ)).map((index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const gain = Math.max(0, Math.min(1, timeS / FADE_DURATION_S, (beepDurationS - timeS) / FADE_DURATION_S));
    return PEAK_AMPLITUDE * gain * Math.sin(2 * Math.PI * frequencyHz * timeS);
  });
}

/** Returns a mono, 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [name, { frequenciesHz, beepDurationS, gapDurationS }] of Object.entries(TONES)) {
  const samples = frequenciesHz.flatMap((frequencyHz) =>
    createBeep(frequencyHz, beepDurationS, gapDurationS),
  );
  writeFileSync(`assets/alarm-${name}.wav`, encodeWav(samples));
}
