import { useNavigation } from '@react-navigation/native';

import { showSuccessToast } from '../utils/feedback';
import { useAccount } from './useRuntime';

/** Returns `duplicateListing(form)`, which opens the editor on a new draft with the fields of `form`. */
export default function useDuplicateListing() {
  const { drafts } = useAccount();
  const navigation = useNavigation();

  return (form) => {
    navigation.navigate('ListingEditor', { listingId: drafts.duplicateForm(form) });
    showSuccessToast('Copied. Change what is different, then publish');
  };
}
