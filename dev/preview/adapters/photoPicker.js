const CAMERA_PERMISSION_KEY = 'preview/cameraPermission';

function chooseFiles(maxCount) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: maxCount > 1,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () =>
      resolve({ uris: [...input.files].map((file) => URL.createObjectURL(file)), isDenied: false });
    input.click();
  });
}

/** A file chooser stands in for both. To deny the camera, set CAMERA_PERMISSION_KEY to "denied" in localStorage. */
export default {
  pickFromLibrary: chooseFiles,
  takePhoto: async () =>
    localStorage.getItem(CAMERA_PERMISSION_KEY) === 'denied' ? { uris: [], isDenied: true } : chooseFiles(1),
  readPendingSelection: async () => ({ uris: [], isDenied: false }),
};
