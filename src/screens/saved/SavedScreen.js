import Screen from '../../components/common/Screen';
import SegmentTabs from '../../components/common/SegmentTabs';
import SignInPrompt from '../../components/common/SignInPrompt';
import TabHeader from '../../components/common/TabHeader';
import { useUser } from '../../hooks/useRuntime';
import FavouriteList from './FavouriteList';
import SavedSearchList from './SavedSearchList';

const SEGMENTS = [
  { value: 'favourites', label: 'Favourites' },
  { value: 'searches', label: 'Saved searches' },
];

const SavedScreen = ({ navigation, route }) => {
  const user = useUser();
  const segment = route.params?.segment ?? 'favourites';

  return (
    <Screen hasDarkTop>
      <TabHeader title="Saved" />
      {user ? (
        <>
          <SegmentTabs
            options={SEGMENTS}
            value={segment}
            onChange={(value) => navigation.setParams({ segment: value })}
          />
          {segment === 'favourites' ? <FavouriteList /> : <SavedSearchList />}
        </>
      ) : (
        <SignInPrompt
          reason="account"
          icon="heart-outline"
          title="Keep your shortlist here"
          message="Sign in to save homes and searches, and to hear about new matches first."
        />
      )}
    </Screen>
  );
};

export default SavedScreen;
