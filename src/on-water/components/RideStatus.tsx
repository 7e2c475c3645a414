import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Contact } from '@/on-water/geometry/contacts';
import { findOwnBoatCandidate } from '@/on-water/own-boat-candidate';
import type { RideState } from '@/on-water/ride/ride-monitor';
import { getNearestShip } from '@/on-water/traffic-snapshot';
import { getWarningKey, isPositionLost } from '@/on-water/warnings/active-warnings';
import { formatDuration, SECOND_MS } from '@/time/durations';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { joinDetails } from '@/ui/line-breaks';
import { Text } from '@/ui/Text';
import { METERS_PER_NAUTICAL_MILE } from '@/units/conversions';
import type { UnitFormat } from '@/units/measurements';
import { useUnitFormat } from '@/units/useUnits';
import { formatVesselName } from '@/vessels/vessel-labels';
import { OwnBoatPrompt } from './OwnBoatPrompt';
import { HEADLINE_MIN_HEIGHT, MAX_RIDE_FONT_SCALE, MIN_TALL_SCREEN_HEIGHT } from './ride-metrics';
import { CautionBanner, MergedCautionBanner, ZoneWarningBanner } from './WarningBanner';

/** An older fix has its age shown in minutes. */
const MAX_AGE_IN_SECONDS_S = 100;

interface Headline {
  title: string;
  detail: string;
}

function describeContact({ vessel, distanceM, fixAgeS }: Contact, format: UnitFormat): Headline {
  // Tens of units are steady enough to read, and rounding down never overstates the room.
  const range =
    distanceM < METERS_PER_NAUTICAL_MILE
      ? format.formatLength(distanceM).text.replace(/\d(?= )/, '0')
      : format.formatDistance(distanceM).text;
  const age =
    fixAgeS < MAX_AGE_IN_SECONDS_S ? `${Math.floor(fixAgeS)} s` : formatDuration(fixAgeS * SECOND_MS);
  const speed = vessel.sog === null ? [] : [format.formatSpeed(vessel.sog).text];
  return {
    title: formatVesselName(vessel.name, vessel.type),
    detail: joinDetails([`${range} off`, ...speed, `fix ${age} old`]),
  };
}

function getHeadline({ snapshot, hasTraffic, warnings }: RideState, format: UnitFormat): Headline | null {
  if (isPositionLost(warnings)) return null;
  const nearestShip = snapshot && getNearestShip(snapshot);
  if (nearestShip) return describeContact(nearestShip, format);
  // Without current data, an empty plotter must not read as empty water.
  if (warnings.dataWarnings.length > 0) return null;
  if (!snapshot)
    return { title: 'Finding your position…', detail: 'No warnings yet. Keep Precise Location on.' };
  if (!hasTraffic) return { title: 'Looking for ships…', detail: 'No warnings until they load' };
  return { title: 'No tracked ships nearby', detail: 'Keep a lookout: not every boat shows' };
}

/** The top of the screen: the zone warning or else the nearest ship, then every other warning. */
export function RideStatus({ ride }: { ride: RideState }): ReactElement {
  const headline = getHeadline(ride, useUnitFormat());
  const { zoneWarning, dataWarnings, cautions } = ride.warnings;
  const isShort = useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
  const otherWarnings = [...dataWarnings, ...cautions];
  const shouldMergeBanners = otherWarnings.length > (isShort ? 1 : 2);
  const ownBoatCandidate = findOwnBoatCandidate(ride);
  return (
    <View style={styles.stack}>
      {zoneWarning && <ZoneWarningBanner warning={zoneWarning} warnings={ride.warnings} />}
      {ownBoatCandidate && <OwnBoatPrompt vessel={ownBoatCandidate} />}
      {!zoneWarning && headline && (
        <FloatingSurface accessible style={styles.card}>
          <Text
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
            maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}
          >
            {headline.title}
          </Text>
          <Text color="labelSecondary" isTabular maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}>
            {headline.detail}
          </Text>
        </FloatingSurface>
      )}
      {shouldMergeBanners ? (
        <MergedCautionBanner warnings={otherWarnings} />
      ) : (
        otherWarnings.map((warning) => <CautionBanner key={getWarningKey(warning)} warning={warning} />)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6, minHeight: HEADLINE_MIN_HEIGHT },
  card: {
    minHeight: HEADLINE_MIN_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 10,
    justifyContent: 'center',
  },
});
