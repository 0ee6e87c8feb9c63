import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { I18nextProvider } from 'react-i18next';
import { PixelRatio, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { VenueMapContext } from '@/hooks/useVenueMap';
import { translator } from '@/i18n/translator';
import { GROUND, paints, pens } from '@/theme/plan';

import { at, makeVenue, rectangle } from '../../../tests/support/makeVenue';
import { animateToRegion } from '../../../tests/support/mapsMock';
import { FloorCanvas } from './FloorCanvas';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));

const cloister = rectangle('room', 20, -15, 30, 30, 'cloister');
cloister.geometry.coordinates.push(rectangle('room', 25, -10, 20, 20).geometry.coordinates[0]);
const venue = makeVenue({
  spaces: [
    { id: 'cafe', name: 'Café', categoryId: 'food', point: at(0, 0) },
    { id: 'cloister', name: 'Cloister', point: at(22, 0) },
    { id: 'loft', name: 'Loft', floorId: 'f1', isLandmark: true, point: at(0, 0) },
  ],
  mapLayers: {
    f0: {
      features: [
        cloister,
        rectangle('room', -5, -5, 10, 10, 'cafe'),
        rectangle('outline', -50, -20, 100, 40),
      ],
    },
    f1: { features: [rectangle('room', -5, -5, 10, 10, 'loft')] },
  },
});
const walk = (from, to) => ({
  kind: 'walk',
  path: [from, to].map((x) => ({ floorId: 'f0', point: at(x, -18) })),
});
const route = { steps: [walk(-40, -20), walk(-20, 10), walk(10, 40)], currentIndex: 1 };
const coordinate = (x, y) => ({ latitude: at(x, y).lat, longitude: at(x, y).lon });
const layout = { nativeEvent: { layout: { width: 390, height: 700 } } };

function show(props = {}, map = venue) {
  const tree = (more = {}) => (
    <I18nextProvider i18n={translator}>
      <VenueMapContext value={map}>
        <FloorCanvas floorId="f0" {...props} {...more} />
      </VenueMapContext>
    </I18nextProvider>
  );
  render(tree());
  fireEvent(screen.getByTestId('floor-canvas'), 'layout', layout);
  return (more) => screen.rerender(tree(more));
}
const fireMap = (name, ...data) => fireEvent(screen.getByTestId('overlay-plan'), name, ...data);
function showReady(props = {}) {
  const update = show(props);
  fireMap('layout', layout);
  fireMap('mapReady');
  return update;
}
const renderer = () => screen.getByTestId(/^(svg|overlay)-plan$/).props.testID;
const all = (kind) => screen.queryAllByTestId(`map-${kind}`);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers();
  animateToRegion.mockClear();
  Constants.executionEnvironment = 'standalone';
  Constants.expoConfig = { extra: { hasAndroidMapsKey: true } };
});

describe('the choice of renderer', () => {
  test("a build keeps the platform's map once it is ready", async () => {
    showReady();
    await pass(10_000);
    expect(renderer()).toBe('overlay-plan');
  });

  test('Expo Go gets SVG', () => {
    Constants.executionEnvironment = 'storeClient';
    show();
    expect(renderer()).toBe('svg-plan');
  });

  test('only Android needs a Maps key', () => {
    Constants.expoConfig.extra.hasAndroidMapsKey = false;
    show();
    expect(renderer()).toBe(Platform.OS === 'android' ? 'svg-plan' : 'overlay-plan');
  });

  test('a floor of very many shapes gets SVG', () => {
    const features = Array.from({ length: 700 }, (_, x) => rectangle('room', x, 0, 1, 1));
    show({}, makeVenue({ mapLayers: { f0: { features } } }));
    expect(renderer()).toBe('svg-plan');
  });

  test('a map that never gets ready gives way to an SVG plan that can be tapped', async () => {
    const onTap = jest.fn();
    show({ onTap });
    await pass(4000);
    expect(renderer()).toBe('svg-plan');
    expect(screen.getByText('Café')).toBeOnTheScreen();
    fireGestureHandler(
      getByGestureTestId('plan-tap'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 195, y: 350 })),
    );
    await pass(50);
    expect(onTap.mock.calls).toMatchObject([[{ spaceId: 'cafe' }]]);
  });
});

describe("overlays on the platform's map", () => {
  test("nothing of the provider's map shows", () => {
    showReady();
    expect(screen.getByTestId('overlay-plan').props).toMatchObject({
      mapType: Platform.OS === 'android' ? 'none' : 'mutedStandard',
      showsPointsOfInterests: false,
      showsBuildings: false,
      showsIndoors: false,
      pitchEnabled: false,
      moveOnMarkerPress: false,
      toolbarEnabled: false,
    });
    expect(all('polygon')[0].props.fillColor).toBe(GROUND);
  });

  test.each([
    ['layout', 'mapReady'],
    ['mapReady', 'layout'],
  ])('a move waits for %s and %s', (first, second) => {
    show()({ focus: { key: 'a', points: [at(30, 0)] } });
    fireMap(first, layout);
    expect(animateToRegion).not.toHaveBeenCalled();
    fireMap(second, layout);
    expect(animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(at(30, 0).lon, 7);
  });

  test('a change of floor swaps the overlays and holds the view still', () => {
    const update = showReady();
    animateToRegion.mockClear();
    update({ floorId: 'f1' });
    expect(all('polygon')).toHaveLength(2);
    expect(screen.getByText('Loft')).toBeOnTheScreen();
    expect(screen.queryByText('Café')).toBeNull();
    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('the view follows a growing sheet until the visitor moves it', () => {
    const onBrowse = jest.fn();
    const update = showReady({ onBrowse, focus: { key: 'a', points: [at(0, 0)] } });
    const [before] = animateToRegion.mock.lastCall;
    update({ insets: { top: 0, bottom: 200 } });
    fireMap('regionChangeStart', before, { isGesture: false });
    expect(animateToRegion.mock.lastCall[0].latitude).toBeLessThan(before.latitude);
    expect(onBrowse).not.toHaveBeenCalled();

    jest.advanceTimersByTime(2000);
    fireMap('regionChangeStart', before, { isGesture: Platform.OS === 'android' });
    animateToRegion.mockClear();
    update({ insets: { top: 0, bottom: 300 } });
    expect(onBrowse).toHaveBeenCalled();
    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('taps respect holes, and a marker counts once', () => {
    const onTap = jest.fn();
    showReady({ onTap });
    fireMap('press', { nativeEvent: { coordinate: coordinate(48, 12) } });
    fireMap('press', { nativeEvent: { coordinate: coordinate(40, 5) } });
    const marker = {
      action: 'marker-press',
      id: all('marker')[0].props.identifier,
      coordinate: coordinate(0, 0),
    };
    fireMap('press', { nativeEvent: marker });
    fireMap('markerPress', { nativeEvent: marker });
    expect(onTap.mock.calls.map(([tap]) => tap.spaceId)).toEqual(['cloister', null, 'cafe']);
  });

  test('a selection leaves the rooms mounted, and mounts the route again above it', () => {
    const update = showReady({ route });
    const rooms = all('polygon');
    const lines = all('polyline');
    update({ selectedSpaceId: 'cafe' });
    const added = all('polygon').filter((polygon) => !rooms.includes(polygon));
    expect(added.map(({ props }) => props.fillColor)).toEqual([paints.selected.fill]);
    expect(all('polyline').map((line) => lines.includes(line))).toEqual(lines.map(() => false));
  });

  test("Apple's zoom limits are both lifted, and its logo and notice stay above a sheet", () => {
    showReady({ insets: { top: 0, bottom: 200 } });
    expect(screen.getByTestId('overlay-plan').props).toMatchObject({
      maxZoomLevel: 22,
      cameraZoomRange: { minCenterCoordinateDistance: 20 },
      appleLogoInsets: { bottom: 204 },
      legalLabelInsets: { bottom: 204 },
    });
  });

  test('the walked part has dashes of one length on both platforms', () => {
    showReady({ route });
    const unit = Platform.OS === 'android' ? PixelRatio.get() : 1;
    expect(all('polyline')[0].props).toMatchObject({
      strokeColor: pens.walked.colour,
      lineCap: 'butt',
      lineDashPattern: [6 * unit, 5 * unit],
    });
  });

  test('labels follow the zoom, and stop being redrawn once laid out', async () => {
    showReady();
    expect(all('marker')[0].props.tracksViewChanges).toBe(true);
    fireEvent(screen.getByText('Café'), 'layout', layout);
    await pass(300);
    expect(all('marker')[0].props.tracksViewChanges).toBe(false);
    fireMap('regionChangeComplete', {
      ...coordinate(0, 0),
      latitudeDelta: 0.01,
      longitudeDelta: 0.01,
    });
    expect(all('marker').map(({ props }) => props.identifier)).toEqual(['space:cafe']);
    expect(screen.queryByText('Café')).toBeNull();
  });
});
