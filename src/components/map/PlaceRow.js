import { formatPlaceName } from '../../utils/listingText';
import { joinParts } from '../../utils/text';
import ListRow from '../common/ListRow';

const ICON_BY_KIND = { city: 'business-outline', locality: 'location-outline', landmark: 'flag-outline' };

function describePlace({ name, city, kind }) {
  return joinParts(kind === 'city' && 'City', kind === 'landmark' && 'Landmark', name !== city && city);
}

const PlaceRow = ({ place, icon = ICON_BY_KIND[place.kind], onSelect }) => (
  <ListRow
    icon={icon}
    title={place.name}
    subtitle={describePlace(place)}
    label={formatPlaceName(place.name, place.city)}
    accessory={null}
    onPress={() => onSelect(place)}
  />
);

export default PlaceRow;
