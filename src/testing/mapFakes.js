import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Called with a marker's label at each render of that marker. */
export const recordMarkerRender = jest.fn();

const FakeMarker = ({ label, onPress, onDragEnd, children }) => {
  recordMarkerRender(label);
  return (
    <View accessible role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress} onDragEnd={onDragEnd}>
      {children}
    </View>
  );
};

/** Settles on each `targetBbox` at once. Tests fire its 'settle', 'press' and 'longPress' events with fireEvent. */
export const FakeMapView = ({ label, targetBbox, onSettle, children, ...mapProps }) => {
  const handleSettle = useEffectEvent((bbox) => onSettle?.(bbox));
  useEffect(() => {
    if (targetBbox) handleSettle(targetBbox);
  }, [targetBbox]);

  return (
    <View aria-label={label} targetBbox={targetBbox} onSettle={onSettle} {...mapProps}>
      {children}
    </View>
  );
};

FakeMapView.Marker = FakeMarker;

/** With no `position` the user refuses the permission. With one, they grant it when asked. */
export function createFakeLocation({ position, hasPermission = false } = {}) {
  return {
    hasPermission: jest.fn(async () => hasPermission),
    requestPermission: jest.fn(async () => Boolean(position)),
    getPosition: jest.fn(async () => position),
  };
}
