import { formatRentPeriod } from '../../utils/listingText';
import { formatRupees } from '../../utils/money';
import Text from '../common/Text';

/** "₹28,000 / month". `variant` sizes the amount. */
const RentLabel = ({ listing, variant = 'subheading', style }) => (
  <Text variant={variant} weight="bold" style={style}>
    {formatRupees(listing.rent)}
    <Text variant="caption"> {formatRentPeriod(listing)}</Text>
  </Text>
);

export default RentLabel;
