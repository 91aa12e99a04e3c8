import Svg, { Path } from 'react-native-svg';

import { colors, sizes } from '../../theme';

// A map pin shaped like a house, with an arched door. assets/icon.svg draws the same path.
const PIN_PATH =
  'M46 7a6 6 0 0 1 8 0l29 25a7 7 0 0 1 2 5v19c0 6-2 10-6 14L54 94a6 6 0 0 1-8 0L21 70c-4-4-6-8-6-14V37a7 7 0 0 1 2-5z' +
  'M38 46v16a2 2 0 0 0 2 2h20a2 2 0 0 0 2-2V46a12 12 0 0 0-24 0z';

const Logo = ({ size = sizes.avatar }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
    <Path d={PIN_PATH} fill={colors.accent} fillRule="evenodd" />
  </Svg>
);

export default Logo;
