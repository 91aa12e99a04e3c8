import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/common/Card';
import Field from '../../components/common/Field';
import Input from '../../components/common/Input';
import Text from '../../components/common/Text';
import PinMap from '../../components/map/PinMap';
import useLocateUser from '../../hooks/useLocateUser';
import { ownerSizes } from '../../theme/owner';
import { showInfoToast } from '../../utils/feedback';
import CoordinatesSheet from './CoordinatesSheet';
import LocalityChoice from './LocalityChoice';
import LocationSources from './LocationSources';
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

  const handleSelectPlace = (place) => {
    movePin(place, place.id);
    if (place.kind === 'city') showInfoToast(`The pin is at the centre of ${place.name}. Now search for your locality`);
  };

  const handleLocate = async () => {
    const userPoint = await locateUser();
    if (userPoint) movePin(userPoint, null);
  };

  return (
    <>
      <Field error={errors.lat}>
        <LocationSources
          isCompact={point !== undefined}
          isLocating={isLocating}
          onSearch={() => setOpenDialog('search')}
          onLocate={handleLocate}
          onPaste={() => setOpenDialog('paste')}
        />
        {point && (
          <>
            <Text variant="label">Tap the map to mark your building.</Text>
            <Card isFlush>
              <PinMap point={point} onChange={(newPoint) => movePin(newPoint, form.localityId)} style={styles.map} />
            </Card>
          </>
        )}
      </Field>
      {point && <LocalityChoice form={form} onChange={onChange} />}
      <Input
        label="Building or society (optional)"
        hint="Helps renters find the gate."
        autoCapitalize="words"
        value={form.buildingName}
        error={errors.buildingName}
        onChangeText={(buildingName) => onChange({ buildingName })}
      />
      {openDialog === 'search' && (
        <PlaceSearchModal center={point} onSelect={handleSelectPlace} onClose={closeDialog} />
      )}
      {openDialog === 'paste' && (
        <CoordinatesSheet onSelect={(newPoint) => movePin(newPoint, null)} onClose={closeDialog} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: ownerSizes.editorMap },
});

export default LocationStep;
