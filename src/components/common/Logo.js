import Svg, { Path } from 'react-native-svg';

import { colors, sizes } from '../../theme';

// A map pin shaped like a house. assets/icon.svg draws the same path.
const PIN_PATH =
  'M47 5.5a4.6 4.6 0 0 1 6 0L67 17v-4.5a2 2 0 0 1 2-2h6a2 2 0 0 1 2 2V25l15 12.5c2 1.7 .9 4.5-1.7 4.5H81v9' +
  'c0 19-17 33-28 44.5a4.2 4.2 0 0 1-6 0C36 84 19 70 19 51v-9H9.7C7.1 42 6 39.2 8 37.5z' +
  'M38 49a12 12 0 1 0 24 0a12 12 0 1 0-24 0z';

const Logo = ({ size = sizes.avatar }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
    <Path d={PIN_PATH} fill={colors.accent} fillRule="evenodd" />
  </Svg>
);

export default Logo;
