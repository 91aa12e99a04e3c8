import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import useRequireSignIn from '../../hooks/useRequireSignIn';
import { useAccount } from '../../hooks/useRuntime';
import { showErrorToast } from '../../utils/feedback';
import { formatPhone } from '../../utils/text';
import useRecordEvent from './useRecordEvent';

/** Call, Message and Navigate. Each tap records one contact attempt. */
export default function useContactActions(listing) {
  const navigation = useNavigation();
  const { services, adapters } = useAccount();
  const recordEvent = useRecordEvent(listing.id);
  const requireSignIn = useRequireSignIn();

  const phoneReveal = useMutation({
    mutationFn: () => services.listings.getPhone(listing.id),
    onSuccess: ({ phone }) =>
      adapters.linking
        .openDialler(phone)
        .catch(() => showErrorToast(`Couldn't open the dialler. Call ${formatPhone(phone)}`)),
    onError: (error) => showErrorToast(error.message),
  });

  function callOwner() {
    recordEvent('call');
    phoneReveal.mutate();
  }

  async function messageOwner() {
    // Recorded after sign-in, so that the server can leave out an owner who was signed out.
    const account = await requireSignIn('message');
    recordEvent('message');
    if (account && account.userId !== listing.ownerId) {
      navigation.navigate('Thread', { listingId: listing.id }, { pop: true });
    }
  }

  function startNavigation() {
    recordEvent('navigate');
    adapters.linking.openDirections(listing).catch(() => showErrorToast("Couldn't open a maps app"));
  }

  return { callOwner, isCalling: phoneReveal.isPending, messageOwner, startNavigation };
}
