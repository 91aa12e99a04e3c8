import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import MapView from './MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const NativeMapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  };
  return {
    __esModule: true,
    default: NativeMapView,
    Marker: View,
    UrlTile: (props) => <View testID="tiles" {...props} />,
  };
});

const TILE_URL = 'http://127.0.0.1/tiles/{z}/{x}/{y}';
const BBOX = [12, 77, 14, 78];
const REGION = { latitude: 13, longitude: 77.5, latitudeDelta: 2, longitudeDelta: 1 };
const POINT_EVENT = { nativeEvent: { coordinate: { latitude: 13, longitude: 77 } } };

function renderMap(props) {
  render(<MapView label="Map" tileUrl={TILE_URL} initialBbox={BBOX} isAnimated {...props} />);
  return screen.getByTestId('map');
}

beforeEach(() => mockAnimateToRegion.mockClear());

test("our tiles replace the platform's map", () => {
  const map = renderMap();

  expect(map.props.mapType).toBe(Platform.select({ android: 'none', ios: 'standard' }));
  expect(screen.getByTestId('tiles').props).toMatchObject({
    urlTemplate: TILE_URL,
    tileSize: 512,
    maximumNativeZ: 18,
    shouldReplaceMapContent: true,
  });
});

test('opens on the initial bbox', () => {
  expect(renderMap().props.initialRegion).toEqual(REGION);
});

test('a camera move waits until the map is ready', () => {
  const map = renderMap({ targetBbox: BBOX });
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(map, 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(REGION, 350);
});

test.each([
  ['as a bbox', REGION, [[BBOX]]],
  ['across the antimeridian', { ...REGION, longitude: 180, longitudeDelta: -340 }, [[[12, 170, 14, 190]]]],
  ['only once it has an area', { ...REGION, latitudeDelta: 0, longitudeDelta: 0 }, []],
])('reports the settled region %s', (_, region, expectedCalls) => {
  const onSettle = jest.fn();

  fireEvent(renderMap({ onSettle }), 'regionChangeComplete', region);

  expect(onSettle.mock.calls).toEqual(expectedCalls);
});

test('a press on the map gives its point', () => {
  const onPress = jest.fn();

  fireEvent(renderMap({ onPress }), 'press', POINT_EVENT);

  expect(onPress).toHaveBeenCalledWith({ lat: 13, lng: 77 });
});

test('the map press that follows a marker press is ignored', () => {
  const onPress = jest.fn();
  const map = renderMap({ onPress });

  fireEvent(map, 'markerPress');
  fireEvent(map, 'press', POINT_EVENT);

  expect(onPress).not.toHaveBeenCalled();
});

test('a dragged marker gives its new point', () => {
  const onDragEnd = jest.fn();
  renderMap({ children: <MapView.Marker label="Pin" point={{ lat: 12, lng: 77 }} onDragEnd={onDragEnd} /> });

  fireEvent(screen.getByLabelText('Pin'), 'dragEnd', POINT_EVENT);

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 13, lng: 77 });
});
