import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, iconSizes } from '../../theme';

/** A decorative Ionicon. `size` is a key of the theme's iconSizes. */
const Icon = ({ name, size = 'medium', color = colors.heading, style }) => (
  <Ionicons aria-hidden name={name} size={iconSizes[size]} color={color} style={style} />
);

export default Icon;
