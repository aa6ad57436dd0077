import { setImmediate as flushPromises } from 'node:timers/promises';

import { Linking } from 'react-native';

import { findVoiceAndWatchModule } from '@modules/voice-and-watch';
import { createDeviceVoiceAssistant } from '@services/device/voiceAssistant';

jest.mock('@modules/voice-and-watch');

const actions = { layWrapper: jest.fn(), wrappersThisWeek: jest.fn() };
const removeUrlListener = jest.fn();
const removeSiriListener = jest.fn();
const addSiriListener = jest.fn((_eventName: string, _listener: () => void) => ({
  remove: removeSiriListener,
}));

function emitUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove: removeUrlListener });
  jest.mocked(findVoiceAndWatchModule).mockReturnValue({ addListener: addSiriListener } as never);
});

test.each(['crinkle://lay', 'crinkle://lay/', 'crinkle://lay?feature=x', 'Crinkle://Lay'])(
  'the URL event %s calls layWrapper',
  url => {
    createDeviceVoiceAssistant().connect(actions);

    emitUrl(url);

    expect(actions.layWrapper).toHaveBeenCalledTimes(1);
  }
);

test.each(['crinkle://', 'crinkle://layer', 'crinkle://lay/1', 'other://lay'])(
  'the URL event %s is ignored',
  url => {
    createDeviceVoiceAssistant().connect(actions);

    emitUrl(url);

    expect(actions.layWrapper).not.toHaveBeenCalled();
  }
);

test('the initial URL calls layWrapper once across connections', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('crinkle://lay');
  const assistant = createDeviceVoiceAssistant();

  const disconnect = assistant.connect(actions);
  await flushPromises();
  disconnect();
  assistant.connect(actions);
  await flushPromises();

  expect(actions.layWrapper).toHaveBeenCalledTimes(1);
});

test('an initial URL that resolves after a disconnect goes to the next connection', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('crinkle://lay');
  const assistant = createDeviceVoiceAssistant();

  assistant.connect({ ...actions, layWrapper: jest.fn() })();
  assistant.connect(actions);
  await flushPromises();

  expect(actions.layWrapper).toHaveBeenCalledTimes(1);
});

test("the native module's Siri event calls layWrapper", () => {
  createDeviceVoiceAssistant().connect(actions);
  const listeners = Object.fromEntries(addSiriListener.mock.calls);

  listeners.onLayWrapperRequest!();

  expect(actions.layWrapper).toHaveBeenCalledTimes(1);
});

test('links work without the native module', () => {
  jest.mocked(findVoiceAndWatchModule).mockReturnValue(null);
  createDeviceVoiceAssistant().connect(actions);

  emitUrl('crinkle://lay');

  expect(actions.layWrapper).toHaveBeenCalledTimes(1);
});

test('disconnecting removes both listeners', () => {
  createDeviceVoiceAssistant().connect(actions)();

  expect(removeUrlListener).toHaveBeenCalledTimes(1);
  expect(removeSiriListener).toHaveBeenCalledTimes(1);
});
