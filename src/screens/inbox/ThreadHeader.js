import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/common/IconButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import { borders, colors } from '../../theme';
import ThreadListing from './ThreadListing';
import ThreadOptions from './ThreadOptions';

const ThreadHeader = ({ conversation, userRole }) => {
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const hasOptions = conversation.id !== null && conversation.state !== 'counterpart_deleted';

  return (
    <View style={styles.header}>
      <ScreenHeader
        title={conversation.counterpartName}
        action={
          hasOptions && (
            <IconButton label="Options" icon="ellipsis-horizontal" onPress={() => setAreOptionsOpen(true)} />
          )
        }
      />
      {conversation.listing && <ThreadListing conversation={conversation} userRole={userRole} />}
      {areOptionsOpen && <ThreadOptions conversation={conversation} onClose={() => setAreOptionsOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { backgroundColor: colors.card, borderBottomColor: colors.border, borderBottomWidth: borders.thin },
});

export default ThreadHeader;
