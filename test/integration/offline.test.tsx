import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './support/advanceTime';
import { pressButton, pressControl } from './support/pressControl';
import { renderApp } from './support/renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const PACK_ANIMATION_TIMEOUT_MS = 4000;

test('acceptance check 12: every feature works without a network call', async () => {
  const networkCall = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  NETWORK_GLOBALS.forEach(name => Object.defineProperty(globalThis, name, { value: networkCall }));

  const { services, passMinutesInBackground } = await renderApp({ now: '2027-01-17T18:00' });
  for (const name of ['Next', 'Next', 'Start', 'Lay a wrapper']) await pressButton(name);
  await fireEvent.changeText(screen.getByPlaceholderText('like “sunny porch”'), 'rainy bus');
  for (const name of ['Lay', 'Craving?', 'Wait 3 minutes']) await pressButton(name);
  await passMinutesInBackground(4);
  for (const name of ['I held', 'Back to the table', 'Oracle', 'Back', 'Light'])
    await pressButton(name);
  await pressControl('switch', /^Weekly reminder/);
  for (const name of ['Back', 'Platter', 'Back', 'Pull to tie', 'Tie']) await pressButton(name);
  await advanceTimers(PACK_ANIMATION_TIMEOUT_MS);
  await pressButton('Drawer');
  await fireEvent.changeText(screen.getByRole('searchbox'), 'bus');
  for (const name of [/^11 – 17 Jan/, 'Share as picture', 'Untie', 'Untie'])
    await pressButton(name);

  expect(screen.getByRole('button', { name: 'Cherry lolly, rainy bus' })).toBeOnTheScreen();
  expect(services.imageSharing.shareRequests).toHaveLength(1);
  expect(networkCall).not.toHaveBeenCalled();
});
