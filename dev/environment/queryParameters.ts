function getParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

export function isDebugPanelEnabled(): boolean {
  return getParameter('debugPanel') !== 'hidden';
}

export function getFontScale(): number | null {
  const fontScale = getParameter('fontScale');
  return fontScale === null ? null : Number(fontScale);
}

/** Returns the URL of this page without a debug panel of its own. */
export function createFrameUrl(): string {
  const url = new URL(location.href);
  url.searchParams.set('debugPanel', 'hidden');
  return url.href;
}
