import { parseCoordinates } from './coordinates';

test.each([
  '12.91, 77.63',
  '12.91,77.63',
  ' 12.91 77.63\n',
  '(12.91, 77.63)',
  '12.91° N, 77.63° E',
  '12.91N 77.63E',
  'N 12.91 E 77.63',
  'N12.91, E77.63',
  'Lat: 12.91, Long: 77.63',
  '12°54\'36.0"N 77°37\'48.0"E',
  '12° 54′ 36″ N, 77° 37′ 48″ E',
  "12°54.6'N 77°37.8'E",
  '77.63, 12.91',
  '१२.९१, ७७.६३',
  'https://www.google.com/maps/@12.91,77.63,17z',
  'https://www.google.com/maps/place/Home/@12.5,77.5,17z/data=!3m1!4b1!8m2!3d12.91!4d77.63',
  'https://www.google.com/maps/search/12.91,+77.63',
  'My flat https://maps.google.com/?q=12.91%2C77.63&z=17',
  'https://maps.apple.com/place?coordinate=12.91,77.63&name=Home',
  'https://www.openstreetmap.org/#map=17/12.91/77.63',
  'geo:12.91,77.63?z=17',
  'geo:0,0?q=12.91,77.63',
])('%j is 12.91, 77.63', (text) => {
  expect(parseCoordinates(text)).toEqual({ point: { lat: expect.closeTo(12.91, 6), lng: expect.closeTo(77.63, 6) } });
});

test('south and west are negative', () => {
  expect(parseCoordinates('33.9 S, 70.6 W').point).toEqual({ lat: -33.9, lng: -70.6 });
});

test.each(['', '12.91', 'HSR Layout', '12,91, 77,63', '120.5, 277.1', '12.91, 77.63, 15'])(
  '%j shows the format',
  (text) => {
    expect(parseCoordinates(text).error).toContain('like 12.9116, 77.6389');
  },
);

test('a short link says that it holds no coordinates', () => {
  expect(parseCoordinates('https://maps.app.goo.gl/AbC123').error).toContain('no coordinates');
});
