import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { RuntimeContext } from '../../hooks/useRuntime';
import { FakeMapView } from '../../testing/mapFakes';
import { containsPoint } from '../../utils/bbox';
import PinMap from './PinMap';

const RUNTIME = { apiUrl: 'http://127.0.0.1', adapters: { MapView: FakeMapView } };
const POINT = { lat: 12.9116, lng: 77.6389 };
const OTHER_POINT = { lat: 12.912, lng: 77.64 };

const wrapper = ({ children }) => <RuntimeContext value={RUNTIME}>{children}</RuntimeContext>;
const getMap = () => screen.getByLabelText('Location map');

async function renderPinMap(point) {
  const onChange = jest.fn((newPoint) => setPoint(newPoint));
  const setPoint = (newPoint) => screen.rerender(<PinMap point={newPoint} onChange={onChange} />);
  render(<PinMap point={point} onChange={onChange} />, { wrapper });
  await act(async () => {});
  return { onChange, setPoint };
}

test('a tap moves the pin and not the camera', async () => {
  const { onChange } = await renderPinMap(POINT);

  fireEvent(getMap(), 'press', OTHER_POINT);

  expect(onChange).toHaveBeenCalledWith(OTHER_POINT);
  expect(getMap().props.targetBbox).toBeNull();
});

test('a drag moves the pin', async () => {
  const { onChange } = await renderPinMap(POINT);

  fireEvent(screen.getByLabelText('Location pin'), 'dragEnd', OTHER_POINT);

  expect(onChange).toHaveBeenCalledWith(OTHER_POINT);
});

test('the camera follows a point that was set from outside', async () => {
  const { setPoint } = await renderPinMap(POINT);

  setPoint(OTHER_POINT);

  expect(containsPoint(getMap().props.targetBbox, OTHER_POINT)).toBe(true);
});

test('the camera follows the first tap on the all-India view', async () => {
  await renderPinMap(null);

  fireEvent(getMap(), 'press', POINT);

  expect(containsPoint(getMap().props.targetBbox, POINT)).toBe(true);
});
