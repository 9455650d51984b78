import { act, screen } from '@testing-library/react-native';

export function getNativeView(viewName: string) {
  return screen.UNSAFE_root.find(({ type }) => type === viewName);
}

/** Returns the props that the native view manager viewName receives. */
export function getNativeProps(viewName: string) {
  return getNativeView(viewName).props;
}

export function emitNativeEvent(
  viewName: string,
  eventName: string,
  nativeEvent: object = {},
) {
  act(() => {
    getNativeProps(viewName)[eventName]({
      nativeEvent,
      stopPropagation: jest.fn(),
    });
  });
}
