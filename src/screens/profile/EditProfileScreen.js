import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import ProfileForm from '../../components/account/ProfileForm';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import useProfile from './useProfile';

const EditProfileScreen = ({ navigation }) => {
  const { profile } = useProfile();
  const [isEdited, setIsEdited] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEdited && !isSaved, ({ data: { action } }) => {
    // The end of the session resets the navigator, and must not wait for an answer.
    if (action.type === 'RESET') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen>
      <ScreenHeader title="Name and phone" />
      <ScrollContent reachesBottom>
        {profile && (
          <ProfileForm
            user={profile}
            submitTitle="Save"
            onEdit={() => setIsEdited(true)}
            onSaved={() => setIsSaved(true)}
          />
        )}
      </ScrollContent>
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="Your name and phone stay as they were."
          confirmTitle="Discard changes"
          cancelTitle="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
};

export default EditProfileScreen;
