import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { createRef, type ReactNode } from 'react';
import { PixelRatio, Platform, Text } from 'react-native';
import NativeMapView, { MapMarker, MapPolyline } from 'react-native-maps';
import type { MapHandle, MapViewProps, MarkerHandle } from '@/services/map';
import { deviceMap } from '@/services/map-device';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const { MapView, Marker, Polyline } = deviceMap;
const COORDINATE = { lat: 47.5, lon: -122.5 };
const REGION = { latitude: 47.5, longitude: -122.5, latitudeDelta: 1, longitudeDelta: 1 };
const FRAME = { x: -20, y: -60, width: 40, height: 80 };

function createMap(children: ReactNode = null, props: Partial<MapViewProps> = {}) {
  return (
    <MapView
      initialBounds={[-123, 47, -122, 48]}
      size={{ width: 400, height: 600 }}
      coveredLeftWidth={0}
      isInteractive
      onBoundsChange={jest.fn()}
      {...props}
    >
      {children}
    </MapView>
  );
}

function renderMap(children: ReactNode = null, props: Partial<MapViewProps> = {}) {
  render(createMap(children, props));
  fireEvent(screen.getByTestId('map'), 'mapReady');
  return screen.UNSAFE_getByType(NativeMapView);
}

function setFocused(isFocused: boolean, props: Partial<MapViewProps> = {}) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  screen.rerender(createMap(null, props));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
});

describe('MapView', () => {
  it('starts on its initial bounds', () => {
    expect(renderMap().props.initialRegion).toEqual(REGION);
  });

  it('uses the dark style', () => {
    expect(renderMap().props.userInterfaceStyle).toBe('dark');
  });

  it('locks the camera to a flat north-up view', () => {
    expect(renderMap().props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
  });

  it.each([
    ['a region', REGION, [-123, 47, -122, 48]],
    [
      'a region across the antimeridian',
      { ...REGION, longitude: 179, longitudeDelta: -356 },
      [177, 47, 181, 48],
    ],
  ])('reports the bounds of %s', (_name, region, expectedBounds) => {
    const onBoundsChange = jest.fn();
    renderMap(null, { onBoundsChange });
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { nativeEvent: { region } });
    expect(onBoundsChange).toHaveBeenCalledWith(expectedBounds);
  });

  it('leaves a covered edge out of the region', () => {
    expect(renderMap(null, { coveredLeftWidth: 100 }).props).toMatchObject({
      mapPadding: { left: 100 },
      initialRegion: { longitude: -122.375, longitudeDelta: 0.75 },
    });
  });

  it('reports a long press', () => {
    const onLongPress = jest.fn();
    renderMap(null, { onLongPress });
    fireEvent(screen.getByTestId('map'), 'longPress', {
      nativeEvent: { coordinate: { latitude: 47.5, longitude: -122.5 } },
    });
    expect(onLongPress).toHaveBeenCalledWith(COORDINATE);
  });

  it('jumps to new bounds when not animated', () => {
    const ref = createRef<MapHandle>();
    const animateToRegion = jest
      .spyOn(renderMap(null, { ref }).instance, 'animateToRegion')
      .mockImplementation();
    act(() => ref.current?.fitBounds([-123, 47, -122, 48], { isAnimated: false }));
    expect(animateToRegion).toHaveBeenCalledWith(REGION, 0);
  });
});

describe('Marker', () => {
  function renderMarker(ref = createRef<MarkerHandle>()) {
    renderMap(
      <Marker ref={ref} coordinate={COORDINATE} frame={FRAME} zIndex={1}>
        <Text>7</Text>
      </Marker>,
    );
    return screen.UNSAFE_getByType(MapMarker);
  }

  it('anchors its frame at the same point on both map providers', () => {
    expect(renderMarker().props).toMatchObject({
      anchor: { x: 0.5, y: 0.75 },
      centerOffset: { x: 0, y: -20 },
    });
  });

  it('redraws its bitmap once after mounting', () => {
    const redraw = jest.spyOn(renderMarker().instance, 'redraw').mockImplementation();
    jest.advanceTimersByTime(5000);
    expect(redraw).toHaveBeenCalledTimes(1);
  });

  it('moves through the native command', () => {
    const ref = createRef<MarkerHandle>();
    const setCoordinates = jest.spyOn(renderMarker(ref).instance, 'setCoordinates').mockImplementation();
    ref.current?.setCoordinate({ lat: 47.6, lon: -122.4 });
    expect(setCoordinates).toHaveBeenCalledWith({ latitude: 47.6, longitude: -122.4 });
  });
});

it('gives a polyline its dashes in the unit of the platform', () => {
  renderMap(
    <Polyline coordinates={[COORDINATE, COORDINATE]} color="#FFFFFF" width={1} dashPattern={[3, 5]} />,
  );
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  expect(screen.UNSAFE_getByType(MapPolyline).props.lineDashPattern).toEqual([3 * scale, 5 * scale]);
});

describe('a map on a screen that loses focus', () => {
  const isAndroid = Platform.OS === 'android';
  const MOVED_REGION = { ...REGION, latitude: 48.5 };

  it('is unmounted only on Android', () => {
    renderMap();
    setFocused(false);
    expect(screen.queryAllByTestId('map')).toHaveLength(isAndroid ? 0 : 1);
  });

  it('is remounted on its last region', () => {
    renderMap();
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { nativeEvent: { region: MOVED_REGION } });
    setFocused(false);
    setFocused(true);
    expect(screen.UNSAFE_getByType(NativeMapView).props.initialRegion).toEqual(
      isAndroid ? MOVED_REGION : REGION,
    );
  });

  it('is remounted on bounds that were fitted while it was hidden', () => {
    const ref = createRef<MapHandle>();
    jest.spyOn(renderMap(null, { ref }).instance, 'animateToRegion').mockImplementation(() => undefined);
    setFocused(false, { ref });
    act(() => ref.current!.fitBounds([-123, 48, -122, 49], { isAnimated: false }));
    setFocused(true, { ref });
    expect(screen.UNSAFE_getByType(NativeMapView).props.initialRegion).toEqual(
      isAndroid ? MOVED_REGION : REGION,
    );
  });
});

it('replaces a marker whose zIndex changes', () => {
  const createMarker = (zIndex: number) => (
    <Marker coordinate={COORDINATE} frame={FRAME} zIndex={zIndex}>
      <Text>Pin</Text>
    </Marker>
  );
  renderMap(createMarker(5));
  const firstMarker = screen.UNSAFE_getByType(MapMarker).instance;
  screen.rerender(createMap(createMarker(6)));
  expect(screen.UNSAFE_getByType(MapMarker).instance === firstMarker).toBe(false);
});
