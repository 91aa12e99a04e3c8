import { useState } from 'react';

import Card from '../../components/common/Card';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import Divider from '../../components/common/Divider';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import TabHeader from '../../components/common/TabHeader';
import WaitingBadge from '../../components/common/WaitingBadge';
import useOpenTab from '../../hooks/useOpenTab';
import useRequireSignIn from '../../hooks/useRequireSignIn';
import { useRuntime } from '../../hooks/useRuntime';
import ModeSwitch from './ModeSwitch';
import ProfileSummary from './ProfileSummary';
import useProfile from './useProfile';
import WelcomeCard from './WelcomeCard';

const ProfileScreen = ({ navigation }) => {
  const { session } = useRuntime();
  const { profile, isWaiting } = useProfile();
  const requireSignIn = useRequireSignIn();
  const openTab = useOpenTab();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  const handlePost = async () => {
    if (await requireSignIn('post')) openTab('MyListings', undefined, { screenAbove: 'ListingEditor' });
  };

  return (
    <Screen hasDarkTop>
      <TabHeader title="Profile">{profile && <ProfileSummary profile={profile} />}</TabHeader>
      <ScrollContent>
        {isWaiting && <WaitingBadge />}
        {profile ? <ModeSwitch /> : <WelcomeCard onSignIn={() => requireSignIn('account')} />}
        <Card isFlush>
          <ListRow
            icon="add-circle-outline"
            title="Post your property"
            subtitle="Free, and takes about three minutes"
            onPress={handlePost}
          />
          <Divider />
          {profile && (
            <>
              <ListRow
                icon="person-outline"
                title="Name and phone"
                onPress={() => navigation.navigate('EditProfile')}
              />
              <Divider />
              <ListRow
                icon="notifications-outline"
                title="Notification settings"
                onPress={() => navigation.navigate('NotificationSettings')}
              />
              <Divider />
            </>
          )}
          <ListRow
            icon="information-circle-outline"
            title="About Thikana"
            onPress={() => navigation.navigate('About')}
          />
        </Card>
        {profile && (
          <Card isFlush>
            <ListRow icon="log-out-outline" title="Sign out" accessory={null} onPress={() => setIsSignOutOpen(true)} />
            <Divider />
            <ListRow
              icon="trash-outline"
              title="Delete my account"
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Card>
        )}
      </ScrollContent>
      {isSignOutOpen && profile && (
        <ConfirmSheet
          title="Sign out?"
          message="Drafts and unsent messages stay on this phone until you sign in again."
          confirmTitle="Yes, sign out"
          onConfirm={() => {
            setIsSignOutOpen(false);
            session.signOut();
          }}
          onCancel={() => setIsSignOutOpen(false)}
        />
      )}
    </Screen>
  );
};

export default ProfileScreen;
