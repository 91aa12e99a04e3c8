import * as ImagePicker from 'expo-image-picker';

const DENIED = { uris: [], isDenied: true };

/** `assets` is null after a cancellation, and absent from Android's error result. */
function buildSelection(result) {
  return { uris: result?.assets?.map((asset) => asset.uri) ?? [], isDenied: false };
}

/** Each function resolves to `{ uris, isDenied }`. */
export default {
  /** The system's photo picker needs no permission. `maxCount` must be at least 1, since 0 means no limit. */
  async pickFromLibrary(maxCount) {
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount, orderedSelection: true };
    return buildSelection(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', ...options }));
  },

  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return DENIED;
    try {
      return buildSelection(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      // Before Android 10 the launch asks for the storage permission too.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return DENIED;
      throw error;
    }
  },

  /** The selection that was made while Android had destroyed the app's activity. */
  readPendingSelection: async () => buildSelection(await ImagePicker.getPendingResultAsync()),
};
