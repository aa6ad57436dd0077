import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createDeviceImageSharing } from '@services/device/imageSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const REQUEST = {
  viewRef: { current: null },
  fileName: 'week.png',
  pixelWidth: 1080,
  pixelHeight: 1350,
};
const captureFile = new File(Paths.document, 'capture.png');

function getSharedFile(callIndex = 0) {
  return new File(jest.mocked(shareAsync).mock.calls[callIndex]![0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest.mocked(captureRef).mockImplementation(async () => {
    await captureFile.write('pixels');
    return Platform.OS === 'ios' ? captureFile.uri.replace('file://', '') : captureFile.uri;
  });
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'points', 360, 450],
  ['android', 'pixels', 1080, 1350],
] as const)('the capture size on %s is in %s', async (platform, _unit, width, height) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createDeviceImageSharing().shareViewAsImage(REQUEST);

  expect(captureRef).toHaveBeenCalledWith(REQUEST.viewRef, {
    format: 'png',
    result: 'tmpfile',
    width,
    height,
  });
});

test.each(['ios', 'android'] as const)('the sheet gets a named file URI on %s', async platform => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createDeviceImageSharing().shareViewAsImage(REQUEST);

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}shared-images/week.png`, {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('the PNG is still readable after the sheet closes', async () => {
  await createDeviceImageSharing().shareViewAsImage(REQUEST);

  expect(getSharedFile().textSync()).toBe('pixels');
});

test('the next share deletes the previous PNG', async () => {
  const imageSharing = createDeviceImageSharing();
  await imageSharing.shareViewAsImage(REQUEST);

  await imageSharing.shareViewAsImage({ ...REQUEST, fileName: 'other-week.png' });

  expect([getSharedFile(0).exists, getSharedFile(1).exists]).toEqual([false, true]);
});

test('deleteSharedImages leaves no PNG of an earlier launch', async () => {
  await createDeviceImageSharing().shareViewAsImage(REQUEST);

  await createDeviceImageSharing().deleteSharedImages();

  expect([getSharedFile().exists, captureFile.exists]).toEqual([false, false]);
});

test('concurrent shares open one sheet', async () => {
  const { shareViewAsImage } = createDeviceImageSharing();

  await Promise.all([shareViewAsImage(REQUEST), shareViewAsImage(REQUEST)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a failed capture rejects and does not block the next share', async () => {
  const { shareViewAsImage } = createDeviceImageSharing();
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('view is unmounted'));
  await expect(shareViewAsImage(REQUEST)).rejects.toThrow('view is unmounted');

  await shareViewAsImage(REQUEST);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});
