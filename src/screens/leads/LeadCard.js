import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/common/Avatar';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import Icon from '../../components/common/Icon';
import Sheet from '../../components/common/Sheet';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import WaitingBadge from '../../components/common/WaitingBadge';
import LeadStatusPicker from '../../components/messages/LeadStatusPicker';
import { colors, sizes, spacing } from '../../theme';
import { LEAD_STATUSES } from '../../utils/leadStatuses';
import { formatListingName } from '../../utils/listingText';
import { formatTimeOrDay } from '../../utils/messageDates';

const LeadCard = ({ lead }) => {
  const { conversationId, listing, renterName, firstMessage, createdAt, status, isWaiting } = lead;
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  const { title: statusTitle, tone } = LEAD_STATUSES[status];
  const listingName = formatListingName(listing);
  const date = formatTimeOrDay(createdAt);

  return (
    <Card isFlush>
      <Touchable
        label={[renterName, listingName, firstMessage, date].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Thread', { conversationId })}
        style={styles.summary}
      >
        <View style={styles.renter}>
          <Avatar name={renterName} />
          <View style={styles.fill}>
            <View style={styles.nameLine}>
              <Text variant="strong" numberOfLines={1} style={styles.fill}>
                {renterName}
              </Text>
              <Text variant="caption">{date}</Text>
            </View>
            <Text variant="caption" numberOfLines={1}>
              {listingName}
            </Text>
          </View>
        </View>
        {firstMessage && <Text numberOfLines={2}>{firstMessage.replace(/\s+/g, ' ')}</Text>}
        {isWaiting && <WaitingBadge />}
      </Touchable>
      <Divider />
      <Touchable
        label={`Status of ${renterName}: ${statusTitle}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.status}
      >
        <View style={styles.fill}>
          <Badge title={statusTitle} tone={tone} />
        </View>
        <Text variant="label" weight="semibold" color={colors.actionText}>
          Change status
        </Text>
        <Icon name="chevron-down" size="small" color={colors.actionText} />
      </Touchable>
      {isPickerOpen && (
        <Sheet title={renterName} onClose={closePicker}>
          <LeadStatusPicker conversationId={conversationId} status={status} onClose={closePicker} />
        </Sheet>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md },
  renter: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  nameLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  status: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});

export default LeadCard;
