const MAX_ROTATION_DEGREES = 14;

/** A small angle in degrees that depends only on `wrapperId`, so a wrapper never jumps. */
export function getWrapperRotation(wrapperId: string): number {
  const angleCount = 2 * MAX_ROTATION_DEGREES + 1;
  let hash = 0;
  for (const character of wrapperId) {
    hash = ((hash + character.charCodeAt(0)) * 11) % angleCount;
  }
  return hash - MAX_ROTATION_DEGREES;
}
