import { StyleSheet, View } from 'react-native';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import ScrollContent from '../../components/common/ScrollContent';
import Text from '../../components/common/Text';
import EditorFooter from './EditorFooter';
import EditorHeader from './EditorHeader';
import { listInvalidSteps, STEPS } from './steps';
import useEditor from './useEditor';

const EditorForm = ({ draft }) => {
  const editor = useEditor(draft);
  const { name, heading, Component } = STEPS[editor.stepIndex];
  const isBusy = editor.isPublishing || editor.isSaving;

  return (
    <>
      <EditorHeader
        title={editor.isEditingPublished ? 'Edit listing' : 'New listing'}
        stepIndex={editor.stepIndex}
        invalidSteps={listInvalidSteps(editor.errors)}
        onOpenStep={editor.openStep}
        onClose={editor.close}
      />
      <View style={[styles.body, isBusy && styles.locked]}>
        <ScrollContent key={name}>
          <Text role="heading" variant="headline">
            {heading}
          </Text>
          <Component draft={draft} form={draft.form} errors={editor.errors} onChange={editor.updateForm} />
        </ScrollContent>
      </View>
      <EditorFooter editor={editor} />
      {editor.isDiscardOpen && (
        <ConfirmSheet
          title="Discard your changes?"
          message="Your listing stays as it was."
          confirmTitle="Discard changes"
          cancelTitle="Keep editing"
          onConfirm={editor.discardChanges}
          onCancel={editor.keepEditing}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1 },
  // A change made during a save would not be part of it.
  locked: { pointerEvents: 'none' },
});

export default EditorForm;
