import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/common/Button';
import useRequireSignIn from '../../hooks/useRequireSignIn';
import { useDeviceStore, useIsOnline } from '../../hooks/useRuntime';
import { colors } from '../../theme';
import { showInfoToast } from '../../utils/feedback';
import { getSteppedZoom } from './camera';
import SaveSearchSheet from './SaveSearchSheet';

const TITLE = 'Save this search';

/** Asks for sign-in, then for the search's name. Offline it looks disabled but takes a press, to give the reason. */
const SaveSearchButton = ({ viewport, place }) => {
  const filters = useDeviceStore('map', (state) => state.filters);
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const [search, setSearch] = useState(null);

  const handlePress = async () => {
    if (!isOnline) {
      showInfoToast('Saving a search needs a connection');
      return;
    }
    // The keyboard resizes the map, so the area is the one at the time of the press.
    if (await requireSignIn('search'))
      setSearch({ bbox: viewport.bbox, zoom: getSteppedZoom(viewport), filters, place });
  };

  return (
    <>
      <Button
        title={TITLE}
        label={isOnline ? TITLE : `${TITLE}, unavailable offline`}
        icon={isOnline ? 'notifications-outline' : 'cloud-offline-outline'}
        variant={isOnline ? 'secondary' : 'light'}
        isPill
        isFloating
        onPress={handlePress}
        style={[styles.button, !isOnline && styles.offline]}
      />
      {search && <SaveSearchSheet search={search} onClose={() => setSearch(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'center', backgroundColor: colors.card },
  offline: { backgroundColor: colors.border },
});

export default SaveSearchButton;
