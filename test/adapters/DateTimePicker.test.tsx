import { nativeDatePicker, nativeTimePicker } from './support/nativeModules';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/platform/adapters';
import { AndroidDateTimePicker } from '../../src/platform/native/dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from '../../src/platform/native/dateTimePicker/IosDateTimePicker';
import { emitNativeEvent, getNativeProps } from './support/nativeViews';
import { describeOn } from './support/platform';

const props = {
  mode: 'date' as const,
  title: 'Birthdate',
  value: new Date(2000),
  minimumDate: new Date(1000),
  maximumDate: new Date(9000),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

describeOn('android', () => {
  function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
    return render(<AndroidDateTimePicker {...props} {...overrides} />, {
      wrapper: NavigationContainer,
    });
  }

  beforeEach(() => {
    nativeDatePicker.open.mockReturnValue(new Promise(() => {}));
    nativeTimePicker.open.mockReturnValue(new Promise(() => {}));
  });

  it('opens the date dialog with the value and its limits', () => {
    renderPicker();

    expect(nativeDatePicker.open.mock.calls).toMatchObject([
      [{ value: 2000, minimumDate: 1000, maximumDate: 9000 }],
    ]);
  });

  it('opens the time dialog in time mode', () => {
    renderPicker({ mode: 'time' });

    expect(nativeTimePicker.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the selected date', async () => {
    nativeDatePicker.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: 5000,
    });

    renderPicker();

    await waitFor(() =>
      expect(props.onConfirm).toHaveBeenCalledWith(new Date(5000)),
    );
  });

  it('cancels when the dialog is dismissed', async () => {
    nativeDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });

    renderPicker();

    await waitFor(() => expect(props.onCancel).toHaveBeenCalledTimes(1));
  });

  it('does not reopen the dialog when its parent renders', () => {
    renderPicker();

    screen.rerender(
      <AndroidDateTimePicker
        {...props}
        value={new Date(3000)}
        onConfirm={jest.fn()}
      />,
    );

    expect(nativeDatePicker.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    renderPicker().unmount();

    expect(nativeDatePicker.dismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when another screen is presented', () => {
    const Stack = createStackNavigator();
    const navigationRef = createNavigationContainerRef<{ Sos: undefined }>();
    render(
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator
          screenOptions={{ animation: 'none', headerShown: false }}
        >
          <Stack.Screen name="Form">
            {() => <AndroidDateTimePicker {...props} />}
          </Stack.Screen>
          <Stack.Screen name="Sos" component={View} />
        </Stack.Navigator>
      </NavigationContainer>,
    );

    act(() => navigationRef.navigate('Sos'));

    expect(nativeDatePicker.dismiss).toHaveBeenCalledTimes(1);
  });
});

describeOn('ios', () => {
  beforeEach(() => {
    render(<IosDateTimePicker {...props} />, { wrapper: NavigationContainer });
  });

  it('shows a calendar with the value and its limits', () => {
    expect(getNativeProps('RNDateTimePicker')).toMatchObject({
      displayIOS: 'inline',
      date: 2000,
      minimumDate: 1000,
      maximumDate: 9000,
    });
  });

  it('confirms the selected date on Done', () => {
    emitNativeEvent('RNDateTimePicker', 'onChange', { timestamp: 5000 });

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[new Date(5000)]]);
  });

  it('discards the selected date on Cancel', () => {
    emitNativeEvent('RNDateTimePicker', 'onChange', { timestamp: 5000 });

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
