import { formatRentPeriod } from '../../utils/listingText';
import { formatRupees } from '../../utils/money';
import Text from '../common/Text';

/** "₹28,000 / month". `variant` sizes the amount, and `suffix` follows the period. */
const RentLabel = ({ listing, variant = 'subheading', suffix, style }) => (
  <Text variant={variant} weight="bold" style={style}>
    {formatRupees(listing.rent)}
    <Text variant="caption">
      {' '}
      {formatRentPeriod(listing)}
      {suffix && ` ${suffix}`}
    </Text>
  </Text>
);

export default RentLabel;
