import { setImmediate as flushPromises } from 'node:timers/promises';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceSounds } from '@services/device/sounds';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('@assets/sounds/crinkle.wav', () => 'crinkle.wav');
jest.mock('@assets/sounds/shake.wav', () => 'shake.wav');
jest.mock('@assets/sounds/rustle.wav', () => 'rustle.wav');

beforeEach(() => jest.clearAllMocks());

test.each(['crinkle', 'rustle', 'shake'] as const)('%s plays its bundled file', async name => {
  createDeviceSounds().playSound(name);
  await flushPromises();

  expect(createAudioPlayer).toHaveBeenCalledWith(`${name}.wav`);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('the audio mode respects the silent switch and mixes with other audio', () => {
  createDeviceSounds().playSound('crinkle');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

test('nothing plays when the audio mode cannot be set', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('session is busy'));

  createDeviceSounds().playSound('crinkle');
  await flushPromises();

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('a replay rewinds the same player', async () => {
  const sounds = createDeviceSounds();

  sounds.playSound('shake');
  sounds.playSound('shake');
  await flushPromises();

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(mockPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
});
