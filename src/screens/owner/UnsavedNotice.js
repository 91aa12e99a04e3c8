import { StyleSheet } from 'react-native';
import Notice from '../../components/common/Notice';
import { getCommittedForm, isSameData } from '../../stores/listingDraftsStore';

function findMessage(draft) {
  if (draft.isRefused) return Object.values(draft.fieldErrors)[0] ?? "Couldn't save your changes";
  const hasUnsavedEdit = draft.isPublished && !isSameData(draft.form, getCommittedForm(draft));
  return hasUnsavedEdit ? 'You have unsaved changes' : null;
}

/** Shows on a card whose changes will not reach the server until the owner acts. */
const UnsavedNotice = ({ draft, onOpen }) => {
  const message = findMessage(draft);
  if (!message) return null;

  return (
    <Notice
      tone={draft.isRefused ? 'danger' : 'warning'}
      icon="alert-circle-outline"
      message={message}
      actionTitle="Review"
      onAction={onOpen}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
});

export default UnsavedNotice;
