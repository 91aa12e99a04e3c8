export default function createPhotoService() {
  return {};
}
