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
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  function openStep(index) {
    Keyboard.dismiss();
    setStepIndex(index);
  }

  function showErrors(fieldErrors) {
    const [firstInvalidStep] = listInvalidSteps(fieldErrors);
    openStep(firstInvalidStep);
    // The field can be below the fold, or on the step that is already open.
    const errorCount = Object.keys(fieldErrors).length;
    showInfoToast(errorCount === 1 ? 'One thing needs a fix' : `${errorCount} things need a fix`);
  }

  function handleFailure(error) {
    if (isConflict(error)) openTab('MyListings', { status: 'draft' });
    else if (Object.keys(error.fieldErrors ?? {}).length > 0) showErrors(error.fieldErrors);
    else showErrorToast(error.message);
  }

  const publishing = useMutation({ mutationFn: drafts.publishDraft });
  const saving = useMutation({ mutationFn: drafts.submitChanges });

  // Callbacks that are passed to mutate do not run once the editor has closed.
  function publish() {
    publishing.mutate(draft.id, {
      onSuccess(listing) {
        navigation.replace('ListingPublished', { listing });
        requestPermission();
      },
      onError: handleFailure,
    });
  }

  function saveChanges() {
    if (!isChanged) return navigation.pop();
    saving.mutate(draft.id, {
      onSuccess({ isQueued }) {
        showSuccessToast(isQueued ? "Saved on this phone. We'll send it as soon as we can" : 'Changes saved');
        navigation.pop();
      },
      onError: handleFailure,
    });
  }

  function saveDraft() {
    if (!isChanged && draft.version === null) {
      showInfoToast('Nothing to save yet');
      return;
    }
    showSuccessToast(isOnline ? 'Draft saved' : 'Draft saved on this phone');
    openTab('MyListings', { status: 'draft' });
  }

  function close() {
    if (!isChanged) navigation.pop();
    else if (draft.isPublished) setIsDiscardOpen(true);
    else saveDraft();
  }

  function discardChanges() {
    setIsDiscardOpen(false);
    drafts.discardChanges(draft.id);
    navigation.pop();
  }

  const requireValidInput = (action) => () => (Object.keys(inputErrors).length > 0 ? showErrors(errors) : action());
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
    isChanged,
    isDiscardOpen,
    isPublishing: publishing.isPending,
    isSaving: saving.isPending,
    updateForm: (changes) => drafts.updateForm(draft.id, changes),
    openStep,
    goBack,
    close,
    save: requireValidInput(draft.isPublished ? saveChanges : saveDraft),
    publish: requireValidInput(publish),
    discardChanges,
    keepEditing: () => setIsDiscardOpen(false),
  };
}
