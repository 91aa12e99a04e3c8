import { StyleSheet, View } from 'react-native';

import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import SwitchRow from '../../components/common/SwitchRow';
import Text from '../../components/common/Text';
import WaitingBadge from '../../components/common/WaitingBadge';
import { useUser } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { describeFilters } from '../../utils/filterText';

function describeAlerts({ alertsOn, lastAlertedAt }, isPermissionDenied, isSettingOn) {
  if (isPermissionDenied) return 'Notifications off in settings';
  if (!alertsOn) return 'Off';
  if (!isSettingOn) return 'Turn on “New homes” in your notification settings';
  return lastAlertedAt ? `Last alert ${formatAge(lastAlertedAt)}` : 'When a new home matches';
}

const SavedSearchCard = ({ search, isPermissionDenied, onOpen, onAlertsChange, onDelete }) => {
  const isSettingOn = useUser()?.notificationSettings.searchAlerts;
  const filterTexts = describeFilters(search.filters);

  return (
    <Card isFlush>
      <View style={styles.summary}>
        <Text variant="section">{search.name}</Text>
        <View style={styles.badges}>
          {(filterTexts.length > 0 ? filterTexts : ['All homes']).map((text) => (
            <Badge key={text} title={text} tone="info" />
          ))}
        </View>
        {search.isWaiting && <WaitingBadge />}
      </View>
      <Divider />
      {search.isDeleting ? (
        <Text variant="caption" style={styles.summary}>
          This search will be deleted.
        </Text>
      ) : (
        <>
          <SwitchRow
            icon={search.alertsOn ? 'notifications-outline' : 'notifications-off-outline'}
            title="Alerts"
            label={`Alerts for ${search.name}`}
            subtitle={describeAlerts(search, isPermissionDenied, isSettingOn)}
            value={search.alertsOn}
            onChange={onAlertsChange}
          />
          <Divider />
          <View style={styles.actions}>
            <Button
              title="Open"
              label={`Open ${search.name}`}
              icon="map-outline"
              variant="plain"
              onPress={onOpen}
              style={styles.action}
            />
            <Button
              title="Delete"
              label={`Delete ${search.name}`}
              icon="trash-outline"
              variant="plainDanger"
              onPress={onDelete}
              style={styles.action}
            />
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.gutter },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
});

export default SavedSearchCard;
