export interface ScreenPrivacy {
  setAppSwitcherHidden(isHidden: boolean): Promise<void>;
}
