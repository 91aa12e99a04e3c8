import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import useOpenTab from '../../hooks/useOpenTab';
import { useAccount, useIsOnline } from '../../hooks/useRuntime';
import { isConflict } from '../../runtime/drafts/draftRequests';
import { getCommittedForm, isSameData } from '../../stores/listingDraftsStore';
import { showErrorToast, showInfoToast, showSuccessToast } from '../../utils/feedback';
import { findInputErrors } from '../../utils/listingForm';
import { listInvalidSteps } from './steps';

/** The editor's current step, errors and actions for an open draft. */
export default function useEditor(draft) {
  const { drafts } = useAccount();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isOnline = useIsOnline();
  const { requestPermission } = useNotificationPermission();
  const inputErrors = findInputErrors(draft.form);
  const errors = { ...draft.fieldErrors, ...inputErrors };
  const isChanged = !isSameData(draft.form, getCommittedForm(draft));
  const [stepIndex, setStepIndex] = useState(listInvalidSteps(errors)[0] ?? 0);
  const [blankForm] = useState(draft.version === null ? draft.savedForm : null);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  function openStep(index) {
    Keyboard.dismiss();
    setStepIndex(index);
  }

  function showErrors(fieldErrors) {
    const [firstInvalidStep] = listInvalidSteps(fieldErrors);
    openStep(firstInvalidStep);
    // The field can be scrolled out of view.
    const messages = Object.values(fieldErrors);
    showInfoToast(
      messages.length === 1 ? `One thing to fix. ${messages[0]}` : `${messages.length} things to fix, marked in red`,
    );
  }

  // The owner can close the editor during a slow upload, so each outcome also has a toast.
  function handleFailure(error) {
    const isEditorOpen = navigation.isFocused();
    if (isConflict(error)) {
      if (isEditorOpen) openTab('MyListings', { status: 'draft' });
    } else if (isEditorOpen && Object.keys(error.fieldErrors ?? {}).length > 0) {
      showErrors(error.fieldErrors);
    } else {
      showErrorToast(`${draft.isPublished ? "Couldn't save your changes" : "Couldn't publish"}. ${error.message}`);
    }
  }

  const publishing = useMutation({
    mutationFn: () => drafts.publishDraft(draft.id),
    onSuccess(listing) {
      if (navigation.isFocused()) navigation.replace('ListingPublished', { listing });
      else showSuccessToast('Your listing is live');
      requestPermission();
    },
    onError: handleFailure,
  });

  const saving = useMutation({
    mutationFn: () => drafts.submitChanges(draft.id),
    onSuccess({ isQueued }) {
      showSuccessToast(isQueued ? "Saved on this phone. We'll send it as soon as we can" : 'Changes saved');
      if (navigation.isFocused()) navigation.pop();
    },
    onError: handleFailure,
  });

  const saveChanges = () => (isChanged ? saving.mutate() : navigation.pop());

  function saveDraft() {
    if (!isChanged && draft.version === null) {
      showInfoToast('Nothing to save yet');
      return;
    }
    showSuccessToast(isOnline ? 'Draft saved' : 'Draft saved on this phone');
    openTab('MyListings', { status: 'draft' });
  }

  function close() {
    // Publish saves the form to get its errors, even a form that was never filled in.
    if (draft.version !== null && isSameData(draft.form, blankForm)) drafts.deleteListing(draft.id, { isSilent: true });

    if (!isChanged || publishing.isPending) navigation.pop();
    else if (draft.isPublished) setIsDiscardOpen(true);
    else saveDraft();
  }

  function discardChanges() {
    setIsDiscardOpen(false);
    drafts.discardChanges(draft.id);
    navigation.pop();
  }

  const requireValidInput = (action) => () => {
    Keyboard.dismiss();
    if (Object.keys(inputErrors).length > 0) showErrors(errors);
    else action();
  };

  const goBack = () => (stepIndex > 0 ? openStep(stepIndex - 1) : close());

  // Android's Back button dispatches GO_BACK. Any other way out is safe, since the draft is on the device.
  useEffect(() =>
    navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      goBack();
    }),
  );

  return {
    stepIndex,
    errors,
    // A draft counts as published just before its editor closes, which must not change the buttons.
    isEditingPublished: draft.isPublished && !publishing.isPending && !publishing.isSuccess,
    isDiscardOpen,
    isPublishing: publishing.isPending,
    isSaving: saving.isPending,
    updateForm: (changes) => drafts.updateForm(draft.id, changes),
    openStep,
    goBack,
    close,
    save: requireValidInput(draft.isPublished ? saveChanges : saveDraft),
    publish: requireValidInput(publishing.mutate),
    discardChanges,
    keepEditing: () => setIsDiscardOpen(false),
  };
}
