import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { colors } from '../../theme';
import EditorForm from './EditorForm';
import useOpenDraft from './useOpenDraft';

/** With no `listingId` param, it starts a new listing. */
const ListingEditorScreen = ({ route }) => {
  const listingId = route.params?.listingId;
  const { draft, query } = useOpenDraft(listingId);

  return (
    <Screen backgroundColor={colors.card}>
      {draft && <EditorForm draft={draft} />}
      {!draft && listingId && (
        <>
          <ScreenHeader title="Edit listing" />
          <QueryFallback query={query} subject="your listing" skeletonLayout="text" />
        </>
      )}
    </Screen>
  );
};

export default ListingEditorScreen;
