import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/common/Button';
import Divider from '../../components/common/Divider';
import Footer from '../../components/common/Footer';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import Text from '../../components/common/Text';
import { colors, sizes, spacing } from '../../theme';
import { listShownGroups } from '../../utils/filterGroups';
import ApplyButton from './ApplyButton';
import FilterControl from './FilterControl';
import useFilterDraft from './useFilterDraft';

const FiltersScreen = ({ navigation }) => {
  const insets = useSafeAreaInsets();
  const draft = useFilterDraft();
  // An iOS scroll view would take over a slider drag that strays up or down.
  const [isDragging, setIsDragging] = useState(false);

  return (
    <Screen backgroundColor={colors.card}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <Text role="heading" variant="headline">
          Filters
        </Text>
        <IconButton label="Close" icon="close" onPress={navigation.goBack} />
      </View>
      <Divider />
      <ScrollContent scrollEnabled={!isDragging}>
        {listShownGroups(draft.filters).map((group) => (
          <FilterControl key={group.name} group={group} draft={draft} onDragChange={setIsDragging} />
        ))}
      </ScrollContent>
      <Footer>
        <Button title="Reset" variant="plain" onPress={() => draft.reset()} />
        <ApplyButton draft={draft} onApplied={navigation.goBack} />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
  },
});

export default FiltersScreen;
