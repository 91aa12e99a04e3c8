import { StyleSheet } from 'react-native';
import Button from '../../components/common/Button';
import Footer from '../../components/common/Footer';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import { useIsOnline } from '../../hooks/useRuntime';
import { radius, sizes, spacing } from '../../theme';
import { STEPS } from './steps';

const EditorFooter = ({ editor }) => {
  const isOnline = useIsOnline();
  const isLastStep = editor.stepIndex === STEPS.length - 1;
  const canPublish = isLastStep && !editor.isEditingPublished;

  return (
    <>
      {canPublish && !isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="Publishing needs a connection. Your draft is safe on this phone."
          style={styles.notice}
        />
      )}
      <Footer>
        {editor.stepIndex > 0 && (
          <IconButton label="Back" icon="chevron-back" onPress={editor.goBack} style={styles.back} />
        )}
        <Button
          title={editor.isEditingPublished ? 'Save changes' : 'Save draft'}
          variant={editor.isEditingPublished && isLastStep ? 'primary' : 'secondary'}
          isLoading={editor.isSaving}
          disabled={editor.isPublishing}
          onPress={editor.save}
          style={styles.button}
        />
        {!isLastStep && (
          <Button title="Next" onPress={() => editor.openStep(editor.stepIndex + 1)} style={styles.button} />
        )}
        {canPublish && (
          <Button
            title="Publish"
            isLoading={editor.isPublishing}
            disabled={!isOnline}
            onPress={editor.publish}
            style={styles.button}
          />
        )}
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: 0, paddingHorizontal: spacing.gutter },
  back: { borderRadius: radius.control, height: sizes.button, width: sizes.button },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});

export default EditorFooter;
