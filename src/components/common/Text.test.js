import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { typography } from '../../theme';
import Text from './Text';

test('nested text inherits the line height of its parent', () => {
  render(
    <Text variant="display">
      ₹28,000<Text variant="caption">/ month</Text>
    </Text>,
  );

  expect(screen.getByText('₹28,000/ month')).toHaveStyle({ lineHeight: typography.display.lineHeight });
  expect(StyleSheet.flatten(screen.getByText('/ month').props.style).lineHeight).toBeUndefined();
});
