import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/common/Button';
import ChipGroup from '../../components/common/ChipGroup';
import Sheet from '../../components/common/Sheet';
import WaitingBadge from '../../components/common/WaitingBadge';
import useQueuedWrites from '../../hooks/useQueuedWrites';
import useRequireSignIn from '../../hooks/useRequireSignIn';
import { spacing } from '../../theme';

const REASON_OPTIONS = [
  { value: 'fake', label: 'Fake or a scam' },
  { value: 'already_rented', label: 'Already rented' },
  { value: 'wrong_info', label: 'Wrong information' },
  { value: 'abusive', label: 'Abusive' },
];

const ReportLink = ({ listingId }) => {
  const requireSignIn = useRequireSignIn();
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState(null);
  const queuedReports = useQueuedWrites(
    ({ type, payload }) => type === 'reportListing' && payload.listingId === listingId,
  );

  const handleSend = async () => {
    setIsOpen(false);
    const account = await requireSignIn('report');
    await account?.writeQueue.enqueue('reportListing', { id: randomUUID(), listingId, reason });
  };

  return (
    <>
      <Button
        title="Report this listing"
        icon="flag-outline"
        variant="plainDanger"
        disabled={queuedReports.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {queuedReports.length > 0 && <WaitingBadge style={styles.waiting} />}
      {isOpen && (
        <Sheet title="Report this listing" onClose={() => setIsOpen(false)}>
          <ChipGroup
            label="What is wrong?"
            hint="The owner is not told who reported it."
            options={REASON_OPTIONS}
            value={reason}
            onChange={setReason}
          />
          <Button title="Send report" disabled={!reason} onPress={handleSend} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  waiting: { alignSelf: 'center', marginTop: -spacing.gutter },
});

export default ReportLink;
