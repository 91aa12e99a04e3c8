import { StyleSheet } from 'react-native';

import Button from '../../components/common/Button';
import Footer from '../../components/common/Footer';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme';
import useContactActions from './useContactActions';

const ContactBar = ({ listing }) => {
  const { callOwner, isCalling, messageOwner, startNavigation } = useContactActions(listing);
  const hasIcons = !useIsNarrowWindow();

  return (
    <Footer>
      <Button
        title="Navigate"
        icon={hasIcons && 'navigate-outline'}
        variant="secondary"
        onPress={startNavigation}
        style={styles.button}
      />
      {listing.showPhone && (
        <Button
          title="Call"
          icon={hasIcons && 'call-outline'}
          variant="secondary"
          isLoading={isCalling}
          onPress={callOwner}
          style={styles.button}
        />
      )}
      <Button title="Message" icon={hasIcons && 'chatbubble'} onPress={messageOwner} style={styles.button} />
    </Footer>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

export default ContactBar;
