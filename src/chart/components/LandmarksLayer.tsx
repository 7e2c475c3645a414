import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type LandmarkLabel, layOutLandmarks } from '@/chart/landmark-layout';
import { useLandmarks } from '@/map/hooks/useLandmarks';
import { LABEL_FONT_SIZE_PT, LABEL_LINE_HEIGHT_PT } from '@/map/label-text';
import { MARKER_Z_INDEXES } from '@/map/marker-layers';
import type { Viewport } from '@/map/projection';
import type { BoundingBox, Rect } from '@/services/map';
import { useServices } from '@/services/services';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';

function LandmarkMarkerContent({ landmark, frame }: LandmarkLabel): ReactElement {
  const theme = useTheme();
  const { Marker } = useServices().map;
  return (
    <Marker coordinate={landmark} frame={frame} zIndex={MARKER_Z_INDEXES.wake}>
      <Text
        color="labelSecondary"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        // The backing keeps the coastline from showing through the text.
        style={[styles.name, { width: frame.width, backgroundColor: applyOpacity(theme.water, 0.7) }]}
      >
        {landmark.name}
      </Text>
    </Marker>
  );
}

/** Each layout creates new props, so they are compared by value. */
const LandmarkMarker = memo(LandmarkMarkerContent, isEqual);

interface LandmarksLayerProps {
  viewport: Viewport;
  dataBounds: BoundingBox;
  /** What ships, pins, their labels and the controls cover. */
  occupiedAreas: readonly Rect[];
}

/** The names of beaches, points and bays, in the room that ships and pins leave. */
export function LandmarksLayer({ viewport, dataBounds, occupiedAreas }: LandmarksLayerProps): ReactElement {
  const landmarks = useLandmarks(dataBounds) ?? [];
  return (
    <>
      {layOutLandmarks(landmarks, viewport, occupiedAreas).map(({ landmark, frame }) => (
        <LandmarkMarker key={`${landmark.lat},${landmark.lon}`} landmark={landmark} frame={frame} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: LABEL_FONT_SIZE_PT, lineHeight: LABEL_LINE_HEIGHT_PT, borderRadius: 4 },
});
