import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

const SCALED_ATTRIBUTE = 'data-font-scaled';
// A style sheet rule, because React owns the elements' inline font size.
const SCALED_TEXT_RULE = `[${SCALED_ATTRIBUTE}] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

function getFiber(element: Element): Fiber | null {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
  return fiberKey ? (Reflect.get(element, fiberKey) as Fiber) : null;
}

/** Returns the props of the Text or TextInput that rendered `element`, if one did. */
function getTextProps(element: Element): TextProps | null {
  let fiber = getFiber(element)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) {
      return fiber.memoizedProps;
    }
    fiber = fiber.return;
  }
  return null;
}

/** As on a phone, nested text inherits each scaling prop that it does not set. */
function getScalingProps(element: Element | null): TextProps {
  const props = element && getTextProps(element);
  if (!props) {
    return {};
  }
  const inheritedProps = getScalingProps(element.parentElement);
  return {
    allowFontScaling: props.allowFontScaling ?? inheritedProps.allowFontScaling,
    maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? inheritedProps.maxFontSizeMultiplier,
  };
}

function getMultiplier(element: Element, fontScale: number): number {
  const { allowFontScaling, maxFontSizeMultiplier } = getScalingProps(element);
  if (allowFontScaling === false) {
    return 1;
  }
  return maxFontSizeMultiplier ? Math.min(fontScale, maxFontSizeMultiplier) : fontScale;
}

function scaleLength(length: string, multiplier: number): string {
  return length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
}

function scaleAllText(fontScale: number): void {
  const elements = [...document.body.querySelectorAll<HTMLElement>('*')].filter(getTextProps);
  elements.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  const unscaledTexts = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of unscaledTexts) {
    const multiplier = getMultiplier(element, fontScale);
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, multiplier));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, multiplier));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

function affectsText({ type, target }: MutationRecord): boolean {
  return type === 'childList' || (target as Element).hasAttribute(SCALED_ATTRIBUTE);
}

/**
 * Applies a phone's text size setting in the browser, where react-native-web ignores it: the
 * window reports `fontScale`, and each Text and TextInput scales within the limits of its props.
 */
export function simulateFontScale(fontScale: number): void {
  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule(SCALED_TEXT_RULE);
  document.adoptedStyleSheets.push(styleSheet);

  const observer = new MutationObserver(records => {
    if (records.some(affectsText)) {
      scaleAllText(fontScale);
      observer.takeRecords();
    }
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
