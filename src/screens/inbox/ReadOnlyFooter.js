import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/common/Button';
import Footer from '../../components/common/Footer';
import Sheet from '../../components/common/Sheet';
import Text from '../../components/common/Text';
import WaitingBadge from '../../components/common/WaitingBadge';
import { colors } from '../../theme';
import BlockConfirmation from './BlockConfirmation';
import { getBlockText } from './blockText';

const REASON_BY_STATE = {
  blocked_by_me: 'You have blocked this person.',
  unavailable: 'You cannot message this person.',
  counterpart_deleted: 'This person has deleted their account.',
  listing_unavailable: 'This home is no longer available.',
  own_listing: 'This is your own listing.',
};

/** Replaces the composer when a thread takes no messages. */
const ReadOnlyFooter = ({ conversation }) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const handleClose = () => setIsConfirming(false);

  return (
    <Footer style={styles.footer}>
      <Text variant="label" color={colors.secondary} align="center">
        {REASON_BY_STATE[conversation.state]}
      </Text>
      {conversation.isWaiting && <WaitingBadge style={styles.waiting} />}
      {conversation.state === 'blocked_by_me' && (
        <Button
          title="Unblock"
          label={`Unblock ${conversation.counterpartName}`}
          variant="secondary"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <Sheet title={getBlockText(conversation).question} onClose={handleClose}>
          <BlockConfirmation conversation={conversation} onClose={handleClose} />
        </Sheet>
      )}
    </Footer>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'column' },
  waiting: { alignSelf: 'center' },
});

export default ReadOnlyFooter;
