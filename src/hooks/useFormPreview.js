import { buildCardPhotoUrl } from '../services/photoService';
import { parseAmount } from '../utils/money';
import { useAccount } from './useRuntime';

/** The editor's `form` as a listing for ListingOverview, or null without a form. */
export default function useFormPreview(form) {
  const { drafts } = useAccount();
  if (!form) return null;

  const [cover] = form.photos;
  return {
    ...form,
    rent: parseAmount(form.rent).amount ?? null,
    coverPhotoUrl: cover?.id && buildCardPhotoUrl(cover.id),
    coverPhotoUri: cover?.fileName && drafts.getPhotoUri(cover.fileName),
  };
}
