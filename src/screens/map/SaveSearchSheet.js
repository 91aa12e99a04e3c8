import { StyleSheet, View } from 'react-native';

import NotificationPermissionNotice from '../../components/account/NotificationPermissionNotice';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Input from '../../components/common/Input';
import Notice from '../../components/common/Notice';
import Sheet from '../../components/common/Sheet';
import SwitchRow from '../../components/common/SwitchRow';
import useOpenTab from '../../hooks/useOpenTab';
import { useIsOnline } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { describeFilters } from '../../utils/filterText';
import useSaveSearch from './useSaveSearch';

const SaveSearchSheet = ({ search, onClose }) => {
  const form = useSaveSearch(search, onClose);
  const isOnline = useIsOnline();
  const openTab = useOpenTab();

  const handleManageSearches = () => {
    onClose();
    openTab('Saved', { segment: 'searches' });
  };

  return (
    <Sheet title="Save this search" onClose={onClose}>
      <View style={styles.badges}>
        <Badge title="This map area" icon="map-outline" tone="info" />
        {describeFilters(search.filters).map((text) => (
          <Badge key={text} title={text} tone="info" />
        ))}
      </View>
      <Input label="Name" value={form.name} error={form.nameError} enterKeyHint="done" onChangeText={form.setName} />
      <Card isFlush>
        <SwitchRow
          icon="notifications-outline"
          title="Alert me"
          subtitle="When a new home matches"
          value={form.alertsOn}
          onChange={form.setAlertsOn}
        />
      </Card>
      {form.areAlertsBlocked && <NotificationPermissionNotice />}
      {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" message="Saving a search needs a connection" />}
      {isOnline && form.error && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={form.error.message}
          actionTitle={form.error.code === 'search_limit_reached' ? 'Manage' : undefined}
          onAction={handleManageSearches}
        />
      )}
      <Button title="Save search" disabled={!isOnline} isLoading={form.isSaving} onPress={form.save} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default SaveSearchSheet;
