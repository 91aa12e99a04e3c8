import useQueuedWrites from '../../hooks/useQueuedWrites';
import { useUser } from '../../hooks/useRuntime';

function applyUpdate(user, { payload }) {
  return {
    ...user,
    ...payload,
    notificationSettings: { ...user.notificationSettings, ...payload.notificationSettings },
  };
}

/** The signed-in user with any queued updates applied, or a null `profile` when signed out. */
export default function useProfile() {
  const user = useUser();
  const updates = useQueuedWrites((write) => write.type === 'updateUser');
  return { profile: user && updates.reduce(applyUpdate, user), isWaiting: updates.length > 0 };
}
