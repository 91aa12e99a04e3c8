import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import IconButton from '../common/IconButton';
import Input from '../common/Input';
import PlaceResults from './PlaceResults';
import PlaceSuggestions from './PlaceSuggestions';
import usePlaceSearch from './usePlaceSearch';

const MAX_QUERY_LENGTH = 120;

/** A full-screen place search that prefers places near `center`. `children` show until something is typed. */
const PlaceSearch = ({ center, placeholder = 'Locality, landmark or PIN', onSelect, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [submitCount, setSubmitCount] = useState(0);
  // The keyboard resizes the map behind this screen, which must not repeat the search.
  const [initialCenter] = useState(center);
  const search = usePlaceSearch(text.trim(), initialCenter);

  const handleSelect = (place) => {
    Keyboard.dismiss();
    onSelect(place);
  };

  const handleChangeText = (newText) => {
    setText(newText);
    setSubmitCount(0);
  };

  // The Search key takes the best match, even when it is pressed before the matches arrive.
  const bestMatch = search.isCurrent ? search.places[0] : undefined;
  const selectBestMatch = useEffectEvent(() => handleSelect(bestMatch));
  useEffect(() => {
    if (submitCount > 0 && bestMatch) selectBestMatch();
  }, [submitCount, bestMatch]);

  const clearButton = text !== '' && (
    <IconButton
      label="Clear search"
      icon="close-circle"
      variant="plain"
      color={colors.secondary}
      onPress={() => handleChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <View style={[styles.search, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.header}>
        <IconButton label="Back" icon="chevron-back" onPress={onClose} />
        <Input
          label="Search for a place"
          isLabelHidden
          placeholder={placeholder}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          accessory={clearButton}
          onChangeText={handleChangeText}
          onSubmitEditing={() => setSubmitCount(submitCount + 1)}
          style={styles.input}
        />
      </View>
      {text.trim() ? (
        <PlaceResults search={search} onSelect={handleSelect} />
      ) : (
        <PlaceSuggestions onSelect={handleSelect}>{children}</PlaceSuggestions>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  search: { backgroundColor: colors.card, flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  input: { flex: 1 },
  clearButton: { marginRight: -spacing.md },
});

export default PlaceSearch;
