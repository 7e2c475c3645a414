import { compact } from 'es-toolkit';
import type { IconName } from '@/ui/icons';
import type { UnitFormat } from '@/units/measurements';
import type { Prediction } from './prediction';

// These limits only choose an adjective. The score itself comes from the server.
const BIG_LENGTH_M = 250;
const MEDIUM_LENGTH_M = 130;
const FAST_SPEED_KN = { openWater: 17, channel: 12 };
const MODERATE_SPEED_KN = { openWater: 13, channel: 10 };
const DEEP_DRAUGHT_M = 11;
const MODERATE_DRAUGHT_M = 8.5;
const CLOSE_DISTANCE_M = 1200;
const MODERATE_DISTANCE_M = 2500;

export interface ScoreFactor {
  icon: IconName;
  title: string;
  explanation: string;
}

/** Lists what gives a wake its score, in a rider's words. `correction` is that of the spot. */
export function listScoreFactors(
  prediction: Prediction,
  correction: number,
  units: UnitFormat,
): ScoreFactor[] {
  return compact([
    prediction.channel ? describeDraught(prediction.channel, units) : describeLength(prediction, units),
    describeSpeed(prediction, units),
    describeDistance(prediction, units),
    describeCorrection(correction),
  ]);
}

function describeLength({ lengthM }: Prediction, units: UnitFormat): ScoreFactor {
  if (lengthM === null) {
    return {
      icon: 'ship',
      title: 'Size unknown',
      explanation: 'It is scored as a small ferry until we see it.',
    };
  }
  const size = lengthM >= BIG_LENGTH_M ? 'Big' : lengthM >= MEDIUM_LENGTH_M ? 'Mid-size' : 'Small';
  return {
    icon: 'ship',
    title: `${size} ship, ${units.formatLength(lengthM).text} long`,
    explanation: 'Longer hulls make bigger waves.',
  };
}

function describeDraught(channel: NonNullable<Prediction['channel']>, units: UnitFormat): ScoreFactor {
  const { beamM, draughtM, estimatedDimensions } = channel;
  const depth =
    draughtM >= DEEP_DRAUGHT_M
      ? 'Riding deep'
      : draughtM >= MODERATE_DRAUGHT_M
        ? 'Medium draught'
        : 'Riding high';
  const rule = `It is ${units.formatLength(beamM).text} wide. In a channel, a wide, loaded hull pushes the most water.`;
  const estimate = `It doesn’t report its ${estimatedDimensions.join(' or ')}, so we estimated from its size.`;
  return {
    icon: 'ship',
    title: `${depth}, ${units.formatLength(draughtM).text} under water`,
    explanation: estimatedDimensions.length > 0 ? `${rule} ${estimate}` : rule,
  };
}

function describeSpeed(
  { speedKn, followingCurrentKn = 0, channel }: Prediction,
  units: UnitFormat,
): ScoreFactor {
  const water = channel ? 'channel' : 'openWater';
  const waterSpeedKn = speedKn - followingCurrentKn;
  const pace =
    waterSpeedKn >= FAST_SPEED_KN[water]
      ? 'Fast'
      : waterSpeedKn >= MODERATE_SPEED_KN[water]
        ? 'Steady'
        : 'Slow';
  const current = units.formatSpeed(Math.abs(followingCurrentKn)).text;
  const currentEffect =
    followingCurrentKn > 0
      ? `A ${current} current carries it along, which makes the wave smaller.`
      : `It is pushing into a ${current} current, which makes the wave bigger.`;
  return {
    icon: 'compass',
    title: `${pace}, ${units.formatSpeed(speedKn).text}`,
    explanation: followingCurrentKn === 0 ? 'A few knots more make a much bigger wave.' : currentEffect,
  };
}

function describeDistance({ distanceM }: Prediction, units: UnitFormat): ScoreFactor {
  const range =
    distanceM <= CLOSE_DISTANCE_M ? 'Close' : distanceM <= MODERATE_DISTANCE_M ? 'Some way out' : 'Far out';
  return {
    icon: 'ruler',
    title: `${range}, ${units.formatDistance(distanceM).text} off`,
    explanation: 'Waves shrink as they travel to you.',
  };
}

function describeCorrection(correction: number): ScoreFactor | null {
  const percentage = Math.round(100 * (correction - 1));
  if (percentage === 0) return null;
  return {
    icon: 'star',
    title: `${Math.abs(percentage)}% ${percentage > 0 ? 'bigger' : 'smaller'} at this spot`,
    explanation: 'Learned from your ratings.',
  };
}
