import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/common/IconButton';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { borders, colors, radius, sizes, spacing } from '../../theme';
import { ownerSizes } from '../../theme/owner';
import { STEPS } from './steps';

/** The title, and a progress track whose segments open their steps. */
const EditorHeader = ({ title, stepIndex, invalidSteps, onOpenStep, onClose }) => {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text variant="caption" aria-live="polite">
            Step {stepIndex + 1} of {STEPS.length}
          </Text>
        </View>
        <IconButton label="Close editor" icon="close" onPress={onClose} />
      </View>
      <View role="tablist" style={styles.steps}>
        {STEPS.map(({ name }, index) => {
          const isInvalid = invalidSteps.includes(index);
          const isCurrent = index === stepIndex;
          const textColor = isCurrent ? colors.actionText : colors.secondary;
          return (
            <Touchable
              key={name}
              role="tab"
              label={isInvalid ? `${name}, needs a fix` : name}
              aria-selected={isCurrent}
              onPress={() => onOpenStep(index)}
              style={styles.step}
            >
              <View style={[styles.track, index <= stepIndex && styles.reached, isInvalid && styles.invalid]} />
              <Text
                variant="caption"
                weight={isCurrent || isInvalid ? 'semibold' : 'regular'}
                color={isInvalid ? colors.danger : textColor}
                align="center"
                numberOfLines={1}
                allowFontScaling={false}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomColor: colors.border, borderBottomWidth: borders.thin },
  titleRow: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.gutter },
  titles: { flex: 1 },
  steps: { flexDirection: 'row', paddingHorizontal: spacing.gutter - spacing.xxs },
  step: { flex: 1, gap: spacing.xs, justifyContent: 'center', minHeight: sizes.touchTarget },
  track: {
    backgroundColor: colors.border,
    borderRadius: radius.pill,
    height: ownerSizes.progressTrack,
    marginHorizontal: spacing.xxs,
  },
  reached: { backgroundColor: colors.action },
  invalid: { backgroundColor: colors.danger },
});

export default EditorHeader;
