import ChipGroup from '../../components/common/ChipGroup';
import Notice from '../../components/common/Notice';
import Text from '../../components/common/Text';
import { formatPlaceName } from '../../utils/listingText';
import useLocalities, { buildLocalityFields } from './useLocalities';

const LocalityChoice = ({ form, onChange }) => {
  const { query, localities } = useLocalities(form, onChange);

  if (query.isPaused) {
    const message = form.localityName
      ? `Listed in ${formatPlaceName(form.localityName, form.city)}`
      : "The pin is saved. We'll find its locality when you are back online.";
    return <Notice icon="location-outline" message={message} />;
  }
  if (query.isError) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message="Couldn't find the locality"
        actionTitle="Retry"
        onAction={() => query.refetch()}
      />
    );
  }
  if (query.isPending) return <Text variant="caption">Finding the locality…</Text>;
  if (localities.length === 0) {
    return (
      <Notice tone="warning" icon="warning-outline" message="This pin is not near a town in India. Please move it." />
    );
  }

  return (
    <ChipGroup
      label="Locality"
      hint={form.localityName && `Renters will see ${formatPlaceName(form.localityName, form.city)}.`}
      options={localities.map(({ id, name, city }) => ({
        value: id,
        label: city === localities[0].city ? name : formatPlaceName(name, city),
      }))}
      value={form.localityId}
      onChange={(localityId) => onChange(buildLocalityFields(localities.find(({ id }) => id === localityId)))}
    />
  );
};

export default LocalityChoice;
