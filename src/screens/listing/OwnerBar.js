import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Button from '../../components/common/Button';
import Footer from '../../components/common/Footer';

/** What an owner sees on their own listing, in place of the contact buttons. */
const OwnerBar = ({ listingId }) => {
  const navigation = useNavigation();
  return (
    <Footer>
      <Button
        title="Statistics"
        icon="stats-chart-outline"
        variant="secondary"
        onPress={() => navigation.navigate('ListingStats', { listingId })}
        style={styles.button}
      />
      <Button
        title="Edit"
        icon="create-outline"
        onPress={() => navigation.navigate('ListingEditor', { listingId })}
        style={styles.button}
      />
    </Footer>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

export default OwnerBar;
