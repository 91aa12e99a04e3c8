import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/common/Card';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import Divider from '../../components/common/Divider';
import IconButton from '../../components/common/IconButton';
import Touchable from '../../components/common/Touchable';
import ListingOverview from '../../components/listings/ListingOverview';
import useFormPreview from '../../hooks/useFormPreview';
import { colors, spacing } from '../../theme';
import { formatListingName, formatListingTitle } from '../../utils/listingText';
import CardAction from './CardAction';
import CounterRow from './CounterRow';
import ListingBadges from './ListingBadges';
import MoreActionsSheet from './MoreActionsSheet';
import UnsavedNotice from './UnsavedNotice';
import useListingActions from './useListingActions';

const DELETE_MESSAGES = {
  draft: 'The draft and its photos will be gone for good.',
  published:
    'It leaves the map for good, with its statistics. Your conversations stay. To hide it for a while, pause it.',
};

/** `listing` and `stats` are the server's, and are absent for a draft that has changes on this device. */
const OwnedListingCard = ({ id, listing, stats, draft }) => {
  const actions = useListingActions({ id, listing, draft });
  const [openSheet, setOpenSheet] = useState(null);
  const shownListing = useFormPreview(draft?.isPublished ? draft.submittedForm : draft?.form) ?? listing;
  const isDraft = !listing || listing.status === 'draft';
  const name = shownListing.localityName ? formatListingName(shownListing) : formatListingTitle(shownListing);
  const { transition, isDeleting } = actions;
  const closeSheet = () => setOpenSheet(null);

  const handleDelete = () => {
    closeSheet();
    actions.deleteListing();
  };

  return (
    <Card isFlush role="group" aria-label={name}>
      <Touchable
        label={`Open ${name}`}
        disabled={isDeleting}
        onPress={isDraft ? actions.openEditor : actions.openDetail}
      >
        <ListingOverview listing={shownListing}>
          <ListingBadges listing={listing} draft={draft} waitingType={actions.waitingType} />
        </ListingOverview>
      </Touchable>
      {draft && <UnsavedNotice draft={draft} onOpen={actions.openEditor} />}
      <Divider />
      {!isDraft && (
        <>
          <CounterRow counters={stats} onPress={actions.openStats} />
          <Divider />
        </>
      )}
      <View style={styles.actions}>
        <CardAction title="Edit" icon="create-outline" disabled={isDeleting} onPress={actions.openEditor} />
        {isDraft ? (
          <CardAction title="Duplicate" icon="copy-outline" disabled={isDeleting} onPress={actions.duplicateListing} />
        ) : (
          <CardAction
            title={transition.title}
            icon={transition.icon}
            disabled={isDeleting || actions.isTransitionBusy}
            onPress={actions.runTransition}
          />
        )}
        <CardAction
          title="Delete"
          icon="trash-outline"
          isDestructive
          disabled={isDeleting}
          onPress={() => setOpenSheet('delete')}
        />
        {!isDraft && (
          <IconButton
            label="More actions"
            icon="ellipsis-horizontal"
            variant="plain"
            color={colors.secondary}
            disabled={isDeleting}
            onPress={() => setOpenSheet('more')}
          />
        )}
      </View>
      {openSheet === 'more' && <MoreActionsSheet title={name} actions={actions} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${name}?`}
          message={isDraft ? DELETE_MESSAGES.draft : DELETE_MESSAGES.published}
          confirmTitle="Yes, delete"
          onConfirm={handleDelete}
          onCancel={closeSheet}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs },
});

export default memo(OwnedListingCard);
