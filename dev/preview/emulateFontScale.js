import { Dimensions } from 'react-native';

import { getMaxFontScale, textVariants } from '../../driver-app/src/theme/typography';

const OUTERMOST_TEXT_SELECTOR = '[dir="auto"]:not([data-font-scaled])';

function findTextVariant(element) {
  const { fontFamily, fontSize } = getComputedStyle(element);
  return Object.entries(textVariants).find(
    ([, style]) => fontFamily.includes(style.fontFamily) && fontSize === `${style.fontSize}px`,
  );
}

/** React Native Web drops `allowFontScaling`, so only the fibers above `element` have it. */
function isScalingAllowed(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return false;
  }
  return true;
}

function scaleNewTexts(fontScale) {
  for (const element of document.querySelectorAll(OUTERMOST_TEXT_SELECTOR)) {
    element.dataset.fontScaled = '';
    const [variant, style] = findTextVariant(element) ?? [];
    if (!variant || !isScalingAllowed(element)) continue;
    const scale = Math.min(fontScale, getMaxFontScale(variant));
    element.style.fontSize = `${style.fontSize * scale}px`;
    if (style.lineHeight) element.style.lineHeight = `${style.lineHeight * scale}px`;
  }
}

/** Emulates a phone's system font size, which React Native Web does not implement. */
export function emulateFontScale(fontScale) {
  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const observer = new MutationObserver(() => scaleNewTexts(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}
