export function createFakePhotoFiles() {
  return {};
}

export function createFakePhotoPicker() {
  return {};
}
