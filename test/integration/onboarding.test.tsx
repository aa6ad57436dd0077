import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './support/pressControl';
import { renderApp } from './support/renderApp';

async function goToLastPage() {
  await pressButton('Next');
  await pressButton('Next');
}

function getStoredSettings(services) {
  return JSON.parse(services.storage.entries.get('settings'));
}

test('acceptance check 1: a fresh install shows onboarding, and Start shows the empty current week', async () => {
  await renderApp();
  expect(screen.getByRole('heading', { name: 'Every sweet leaves a wrapper' })).toBeOnTheScreen();

  await goToLastPage();
  await pressButton('Start');

  expect(screen.getByText('No wrappers yet this week.')).toBeOnTheScreen();
});

test('a fresh install writes nothing before Start', async () => {
  const { services } = await renderApp();
  expect([...services.storage.entries.keys()]).toEqual([]);
});

test('a swipe changes the page', async () => {
  await renderApp();
  await fireEvent.scroll(screen.getByTestId('onboarding-pager'), {
    nativeEvent: { contentOffset: { x: 390, y: 0 } },
  });
  expect(screen.getByRole('heading', { name: 'Each day is sealed at midnight' })).toBeOnTheScreen();
});

test('a double tap on Next does not press Start', async () => {
  const { user } = await renderApp();
  await pressButton('Next');
  await user.press(screen.getByRole('button', { name: 'Next' }));
  await pressButton('Start');
  expect(screen.getByRole('radio', { name: 'Sunday' })).toBeOnTheScreen();
});

test('the clearing day defaults to Sunday', async () => {
  await renderApp();
  await goToLastPage();
  expect(screen.getByRole('radio', { name: 'Sunday' })).toBeChecked();
});

test('Start saves the selected clearing day', async () => {
  const { user, services } = await renderApp();
  await goToLastPage();
  await user.press(screen.getByRole('radio', { name: 'Wednesday' }));
  await pressButton('Start');
  expect(getStoredSettings(services)).toMatchObject({ onboarded: true, clearingDay: 3 });
});

test('onboarding does not show again after a restart', async () => {
  const { restartApp } = await renderApp();
  await goToLastPage();
  await pressButton('Start');
  await restartApp();
  expect(screen.getByRole('button', { name: 'Lay a wrapper' })).toBeOnTheScreen();
});

test('a failed save keeps onboarding open with a message', async () => {
  const { services } = await renderApp();
  await goToLastPage();
  services.storage.setRejectWrites(true);
  await pressButton('Start');
  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
