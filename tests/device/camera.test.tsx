import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { camera } from '@/device/camera';
import type { CameraHandle } from '@/device/camera-preview';

const mockGetPermission = jest.fn();

jest.mock('expo-camera', () => {
  const { Component, createElement } = jest.requireActual('react');
  return {
    Camera: { getCameraPermissionsAsync: () => mockGetPermission() },
    CameraView: class CameraView extends Component {
      takePictureAsync = async () => ({ uri: 'original.jpg' });
      render = () => createElement('CameraView', this.props);
    },
  };
});
jest.mock('@/device/photo-compression', () => ({
  compressPhoto: async (uri: string) => `compressed-${uri}`,
}));

it.each([
  { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'denied', canAskAgain: true, expected: 'denied' },
  { status: 'denied', canAskAgain: false, expected: 'blocked' },
])(
  'reads $status with canAskAgain $canAskAgain as $expected',
  async ({ expected, ...response }) => {
    mockGetPermission.mockResolvedValue(response);

    expect(await camera.getPermission()).toBe(expected);
  },
);

it('scans the four label formats', () => {
  render(<camera.Preview onScan={jest.fn()} />);

  expect(screen.root).toHaveProp('barcodeScannerSettings', {
    barcodeTypes: ['qr', 'code128', 'code39', 'datamatrix'],
  });
});

it('leaves the decoder off without a scan listener', () => {
  render(<camera.Preview />);

  expect(screen.root.props.onBarcodeScanned).toBeUndefined();
});

it('reports a scanned code with its bounds', () => {
  const onScan = jest.fn();
  render(<camera.Preview onScan={onScan} />);

  const bounds = { origin: { x: 10, y: 20 }, size: { width: 30, height: 40 } };
  fireEvent(screen.root, 'barcodeScanned', { data: 'D-01', bounds });

  expect(onScan).toHaveBeenCalledWith({
    value: 'D-01',
    bounds: { x: 10, y: 20, width: 30, height: 40 },
  });
});

it.each([
  ['absent', undefined],
  ['empty', { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } }],
])('reports %s bounds as null', (_name, bounds) => {
  const onScan = jest.fn();
  render(<camera.Preview onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { data: 'D-01', bounds });

  expect(onScan).toHaveBeenCalledWith({ value: 'D-01', bounds: null });
});

it('ignores a code that has no text', () => {
  const onScan = jest.fn();
  render(<camera.Preview onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', {});

  expect(onScan).not.toHaveBeenCalled();
});

it('turns the torch on', () => {
  render(<camera.Preview isTorchOn />);

  expect(screen.root).toHaveProp('enableTorch', true);
});

it('reports a camera that fails to start', () => {
  const onError = jest.fn();
  render(<camera.Preview onError={onError} />);

  fireEvent(screen.root, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledWith('Camera is in use');
});

it('compresses each photo that it takes', async () => {
  const ref = createRef<CameraHandle>();
  render(<camera.Preview ref={ref} />);

  expect(await ref.current?.takePhoto()).toBe('compressed-original.jpg');
});
