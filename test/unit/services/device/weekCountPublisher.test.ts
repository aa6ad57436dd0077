import { requireVoiceAndWatchModule } from '@modules/voice-and-watch';
import { createDeviceWeekCountPublisher } from '@services/device/weekCountPublisher';

jest.mock('@modules/voice-and-watch');

const nativeModule = { publishSnapshot: jest.fn(), deleteSnapshot: jest.fn() };
const publisher = createDeviceWeekCountPublisher();

beforeEach(() => jest.mocked(requireVoiceAndWatchModule).mockReturnValue(nativeModule as never));

test('publishSnapshot passes the JSON that the Swift and Kotlin code read', async () => {
  await publisher.publishSnapshot({
    isLocked: false,
    weeks: [{ startDay: '2027-01-11', endDay: '2027-01-17', count: 6, spokenLine: 'Six.' }],
    fallbackLine: 'None.',
  });

  expect(nativeModule.publishSnapshot).toHaveBeenCalledWith(
    '{"isLocked":false,"weeks":[{"startDay":"2027-01-11","endDay":"2027-01-17","count":6,"spokenLine":"Six."}],"fallbackLine":"None."}'
  );
});

test('deleteSnapshot calls the native module', async () => {
  await publisher.deleteSnapshot();

  expect(nativeModule.deleteSnapshot).toHaveBeenCalledTimes(1);
});

test('a missing native module is a rejection, not a synchronous error', async () => {
  jest.mocked(requireVoiceAndWatchModule).mockImplementation(() => {
    throw new Error('Cannot find native module');
  });

  await expect(publisher.deleteSnapshot()).rejects.toThrow('Cannot find native module');
});
