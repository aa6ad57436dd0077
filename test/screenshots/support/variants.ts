const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  keyboardHeight: 253,
};
const LARGE_PHONE = {
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
  keyboardHeight: 346,
};

const VARIANTS = [
  { name: 'small-light', ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'small-dark', ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'small-text200', ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
  { name: 'large-light', ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'large-dark', ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'large-text200', ...LARGE_PHONE, colorScheme: 'dark', fontScale: 2 },
] as const;

export type Variant = (typeof VARIANTS)[number];

/** Returns the variants whose name matches the regular expression in SCREENSHOT_VARIANTS. */
export function getSelectedVariants() {
  const pattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
  const variants = VARIANTS.filter(variant => pattern.test(variant.name));
  if (variants.length === 0) {
    const names = VARIANTS.map(variant => variant.name).join(', ');
    throw new Error(`SCREENSHOT_VARIANTS must match one of ${names}, received ${pattern.source}`);
  }
  return variants;
}
