import ProfileForm from '../../components/account/ProfileForm';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import useProfile from './useProfile';

const EditProfileScreen = ({ navigation }) => {
  const { profile } = useProfile();
  return (
    <Screen>
      <ScreenHeader title="Name and phone" />
      <ScrollContent reachesBottom>
        {profile && <ProfileForm user={profile} submitTitle="Save" onSaved={() => navigation.goBack()} />}
      </ScrollContent>
    </Screen>
  );
};

export default EditProfileScreen;
