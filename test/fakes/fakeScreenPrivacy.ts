import type { ScreenPrivacy } from '@services/screenPrivacy';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isAppSwitcherHidden: boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isAppSwitcherHidden: false,
    async setAppSwitcherHidden(isHidden) {
      screenPrivacy.isAppSwitcherHidden = isHidden;
    },
  };
  return screenPrivacy;
}
