import { ImageManipulator } from 'expo-image-manipulator';
import { getCameraPermissionsAsync, getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';

import { devicePhotoPicker } from './photoPicker';

jest.mock('expo', () => ({ PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

/** The sensor's size, before the EXIF orientation is applied. */
const cameraResult = { canceled: false, assets: [{ uri: 'file:///photo.heic', width: 4000, height: 3000 }] };

/** Decodes every photo at the given size, and names the saved file after its final size and format. */
function mockDecodedSize(width: number, height: number) {
  let scale = 1;
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    resize: (size) => (scale = size.width ? size.width / width : size.height / height),
    renderAsync: async () => {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = async ({ format }) => ({ uri: `${size.width}x${size.height}.${format}` });
      return { ...size, saveAsync, release: jest.fn() };
    },
    release: jest.fn(),
  });
}

test.each([
  { width: 4000, height: 3000, expectedUri: '1600x1200.jpeg' },
  { width: 3000, height: 4000, expectedUri: '1200x1600.jpeg' },
  { width: 800, height: 600, expectedUri: '800x600.jpeg' },
])(
  'a photo that decodes to $width x $height is saved as $expectedUri',
  async ({ width, height, expectedUri }) => {
    jest.mocked(launchCameraAsync).mockResolvedValue(cameraResult);
    mockDecodedSize(width, height);

    expect(await devicePhotoPicker.pickPhotos('camera', 5)).toEqual([expectedUri]);
  },
);

test('cancelling the camera gives no photos', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhotos('camera', 5)).toEqual([]);
});

test('a photo taken while Android destroyed the app is recovered', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(cameraResult);
  mockDecodedSize(4000, 3000);

  expect(await devicePhotoPicker.recoverPhotos()).toEqual(['1600x1200.jpeg']);
});

test.each([null, { code: 'ERR_FAILED_TO_WRITE_FILE', message: 'disk full' }])(
  'the pending result %j recovers no photos',
  async (pendingResult) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(pendingResult);

    expect(await devicePhotoPicker.recoverPhotos()).toEqual([]);
  },
);

test.each([
  { status: 'granted', canAskAgain: true, expectedState: 'granted' },
  { status: 'undetermined', canAskAgain: true, expectedState: 'undetermined' },
  { status: 'denied', canAskAgain: true, expectedState: 'denied' },
  { status: 'denied', canAskAgain: false, expectedState: 'blocked' },
])(
  'camera status $status with canAskAgain $canAskAgain is $expectedState',
  async ({ expectedState, ...response }) => {
    jest.mocked(getCameraPermissionsAsync).mockResolvedValue(response);

    expect(await devicePhotoPicker.getPermission('camera')).toBe(expectedState);
  },
);

test('the gallery is available while the camera is blocked', async () => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await devicePhotoPicker.getPermission('gallery')).toBe('granted');
});
