import { StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import Sheet from '../../components/common/Sheet';
import Text from '../../components/common/Text';
import { useDeviceStore } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import workplaceKinds from './workplaceKinds';

/** Offers to make `place` the workplace, or to remove it when it already is. `onSet` runs after it is set. */
const WorkplaceSheet = ({ place, onClose, onSet = onClose }) => {
  const workplace = useDeviceStore('history', (state) => state.workplace);
  const setWorkplace = useDeviceStore('history', (state) => state.setWorkplace);

  const handleSet = (kind) => {
    setWorkplace({ name: place.name, lat: place.lat, lng: place.lng, kind });
    onSet();
  };

  const handleRemove = () => {
    setWorkplace(null);
    onClose();
  };

  if (place === workplace) {
    return (
      <Sheet title={workplaceKinds[workplace.kind].title} onClose={onClose}>
        <Text variant="strong">{workplace.name}</Text>
        <Text>Each home shows its straight-line distance from here. To move it, press and hold another spot.</Text>
        <Button title="Remove" icon="trash-outline" variant="secondary" onPress={handleRemove} />
      </Sheet>
    );
  }
  return (
    <Sheet title={place.name} onClose={onClose}>
      <Text>See how far each home is from here, in a straight line. This place stays on your phone.</Text>
      <View style={styles.actions}>
        {Object.entries(workplaceKinds).map(([kind, { actionTitle, icon }]) => (
          <Button key={kind} title={actionTitle} icon={icon} variant="secondary" onPress={() => handleSet(kind)} />
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});

export default WorkplaceSheet;
