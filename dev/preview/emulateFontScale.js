import { Dimensions } from 'react-native';

import { getMaxFontScale, textVariants } from '../../driver-app/src/theme/typography';

const OUTERMOST_TEXT_SELECTOR = '[dir="auto"]:not([data-font-scaled])';

function findTextVariant(element) {
  const { fontFamily, fontSize } = getComputedStyle(element);
  return Object.entries(textVariants).find(
    ([, style]) => fontFamily.includes(style.fontFamily) && fontSize === `${style.fontSize}px`,
  );
}

function scaleNewTexts(fontScale) {
  for (const element of document.querySelectorAll(OUTERMOST_TEXT_SELECTOR)) {
    element.dataset.fontScaled = '';
    // Text that matches no variant, such as an amount or the wordmark, sets its own size.
    const [variant, style] = findTextVariant(element) ?? [];
    if (!variant) continue;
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
