export const FakeMapView = () => null;

export function createFakeLocation() {
  return {};
}
