import { screen, within } from '@testing-library/react-native';

import { openPackDetail } from './support/openPackDetail';
import { pressButton } from './support/pressControl';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function queryImageText(text: string | RegExp) {
  const imageSource = screen.getByTestId('pack-image-source', INCLUDE_HIDDEN);
  return within(imageSource).queryByText(text, INCLUDE_HIDDEN);
}

test('acceptance check 10: the share sheet opens with a PNG of the week', async () => {
  const { services } = await openPackDetail();

  await pressButton('Share as picture');

  expect(services.imageSharing.shareRequests).toMatchObject([
    { fileName: 'Crinkle-2027-01-11.png', pixelWidth: 1080, pixelHeight: 1440 },
  ]);
  expect(queryImageText('11 – 17 January 2027')).toBeOnTheScreen();
});

test('the image has no tags by default', async () => {
  await openPackDetail();

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(queryImageText(/rainy|late|office/)).toBeNull();
});

test('the switch adds the most frequent tags to the image', async () => {
  const { user } = await openPackDetail();

  await user.press(screen.getByRole('switch', { name: /Show my tags on the picture/ }));

  expect(queryImageText('rainy bus')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: /Tags on the picture: rainy bus, late film, office desk$/ })
  ).toBeOnTheScreen();
});

test('the switch is off again on the next visit', async () => {
  const { user } = await openPackDetail();
  await user.press(screen.getByRole('switch'));

  await pressButton('Back');
  await pressButton(/^11 – 17 Jan/);

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a second press is ignored while the share sheet is open', async () => {
  const { services } = await openPackDetail();
  const shareViewAsImage = jest
    .spyOn(services.imageSharing, 'shareViewAsImage')
    .mockReturnValue(new Promise(() => {}));

  await pressButton('Share as picture');
  await pressButton('Share as picture');

  expect(shareViewAsImage).toHaveBeenCalledTimes(1);
});

test('a failed share shows a message', async () => {
  const { services } = await openPackDetail();
  services.imageSharing.shouldFail = true;

  await pressButton('Share as picture');

  expect(screen.getByText("Couldn't share the picture; try again")).toBeOnTheScreen();
});

test('the shared PNG is deleted at the next launch', async () => {
  const { services, restartApp } = await openPackDetail();
  await pressButton('Share as picture');
  expect(services.imageSharing.storedFileName).not.toBeNull();

  await restartApp();

  expect(services.imageSharing.storedFileName).toBeNull();
});
