import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import PlaceSearch from '../../components/map/PlaceSearch';
import { colors } from '../../theme';

/** A modal covers the offline banner and lies outside AppFrame, so it measures its own insets and keyboard. */
const PlaceSearchModal = ({ center, onSelect, onClose }) => (
  <Modal statusBarTranslucent navigationBarTranslucent aria-label="Search for a place" onRequestClose={onClose}>
    <SafeAreaProvider>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <PlaceSearch center={center} onSelect={onSelect} onClose={onClose} />
      </KeyboardAvoidingView>
    </SafeAreaProvider>
  </Modal>
);

const styles = StyleSheet.create({
  body: { backgroundColor: colors.card, flex: 1 },
});

export default PlaceSearchModal;
