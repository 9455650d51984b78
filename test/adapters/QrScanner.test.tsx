import './support/nativeModules';
import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { QrScanner } from '../../src/platform/native/QrScanner';
import { emitNativeEvent, getNativeProps } from './support/nativeViews';

const BACK_CAMERA = {
  id: 'back-0',
  position: 'back',
  physicalDevices: ['wide-angle-camera'],
  formats: [],
};
const onScan = jest.fn();
const onError = jest.fn();

jest.useFakeTimers();

function renderScanner(devices = [BACK_CAMERA]) {
  DeviceEventEmitter.emit('CameraDevicesChanged', []);
  render(<QrScanner isActive onScan={onScan} onError={onError} />);
  act(() => DeviceEventEmitter.emit('CameraDevicesChanged', devices));
}

it('scans QR codes with the back camera', () => {
  renderScanner();

  expect(getNativeProps('CameraView')).toMatchObject({
    cameraId: 'back-0',
    isActive: true,
    codeScannerOptions: { codeTypes: ['qr'] },
  });
});

it('reports each code that has a value', () => {
  renderScanner();

  emitNativeEvent('CameraView', 'onCodeScanned', {
    codes: [{ type: 'qr' }, { type: 'qr', value: 'pipit://pair' }],
  });

  expect(onScan.mock.calls).toEqual([['pipit://pair']]);
});

it('reports a camera failure', () => {
  renderScanner();

  emitNativeEvent('CameraView', 'onError', {
    code: 'device/fatal-error',
    message: 'Fatal error',
  });

  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'device/fatal-error' }),
  );
});

it('reports a phone without a back camera', () => {
  renderScanner([]);

  jest.advanceTimersByTime(3000);

  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports no error when the camera is listed after the first render', () => {
  renderScanner();

  jest.advanceTimersByTime(3000);

  expect(onError).not.toHaveBeenCalled();
});
