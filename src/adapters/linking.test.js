import { Linking, Platform } from 'react-native';

import linking from './linking';

test('Call opens the dialler', () => {
  linking.openDialler('+919845012345');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+919845012345');
});

test("Navigate opens the platform's maps app at the point", () => {
  linking.openDirections({ lat: 12.9, lng: 77.6 });

  const expected = { ios: 'maps://?daddr=12.9,77.6', android: 'geo:0,0?q=12.9,77.6' }[Platform.OS];
  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});
