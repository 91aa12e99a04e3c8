import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Card from '../../components/common/Card';
import Chip from '../../components/common/Chip';
import Divider from '../../components/common/Divider';
import Field from '../../components/common/Field';
import Input from '../../components/common/Input';
import ListRow from '../../components/common/ListRow';
import PinMap from '../../components/map/PinMap';
import useLocateUser from '../../hooks/useLocateUser';
import { colors, spacing } from '../../theme';
import { ownerSizes } from '../../theme/owner';
import CoordinatesSheet from './CoordinatesSheet';
import LocalityChoice from './LocalityChoice';
import PlaceSearchModal from './PlaceSearchModal';

const LocationStep = ({ form, errors, onChange }) => {
  const { locateUser, isLocating } = useLocateUser();
  const [openDialog, setOpenDialog] = useState(null);
  const point = useMemo(() => (form.lat === null ? undefined : { lat: form.lat, lng: form.lng }), [form.lat, form.lng]);
  const closeDialog = () => setOpenDialog(null);

  // The id stays as a preference, and applies while that locality is near the pin.
  const movePin = ({ lat, lng }, localityId) => {
    closeDialog();
    onChange({ lat, lng, localityId, localityName: null, city: null });
  };

  const handleLocate = async () => {
    const userPoint = await locateUser();
    if (userPoint) movePin(userPoint, null);
  };

  return (
    <>
      {point ? (
        <>
          <Field hint="Tap the map to put the pin on your building." error={errors.lat}>
            <View style={styles.chips}>
              <Chip title="Search" label="Search for the area" icon="search" onPress={() => setOpenDialog('search')} />
              <Chip
                title={isLocating ? 'Locating…' : "I'm here"}
                label="I'm there now"
                icon="locate"
                onPress={handleLocate}
              />
              <Chip
                title="Paste"
                label="Paste coordinates"
                icon="clipboard-outline"
                onPress={() => setOpenDialog('paste')}
              />
            </View>
            <Card isFlush>
              <PinMap point={point} onChange={(newPoint) => movePin(newPoint, form.localityId)} style={styles.map} />
            </Card>
          </Field>
          <LocalityChoice form={form} onChange={onChange} />
        </>
      ) : (
        <Field error={errors.lat}>
          <Card isFlush>
            <ListRow
              icon="search"
              title="Search for the area"
              subtitle="A locality, a landmark or a PIN code"
              onPress={() => setOpenDialog('search')}
            />
            <Divider />
            <ListRow
              icon="locate"
              title="I'm there now"
              subtitle="Use this phone's location"
              accessory={isLocating ? <ActivityIndicator color={colors.action} /> : undefined}
              onPress={handleLocate}
            />
            <Divider />
            <ListRow
              icon="clipboard-outline"
              title="Paste coordinates"
              subtitle="Or a link from your maps app"
              onPress={() => setOpenDialog('paste')}
            />
          </Card>
        </Field>
      )}
      <Input
        label="Building or society (optional)"
        hint="Helps renters find the gate."
        autoCapitalize="words"
        value={form.buildingName}
        error={errors.buildingName}
        onChangeText={(buildingName) => onChange({ buildingName })}
      />
      {openDialog === 'search' && (
        <PlaceSearchModal center={point} onSelect={(place) => movePin(place, place.id)} onClose={closeDialog} />
      )}
      {openDialog === 'paste' && (
        <CoordinatesSheet onSelect={(newPoint) => movePin(newPoint, null)} onClose={closeDialog} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  map: { height: ownerSizes.editorMap },
});

export default LocationStep;
