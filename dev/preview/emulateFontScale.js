import {Dimensions} from 'react-native';

const TEXT_SELECTOR = '[dir="auto"]:not([data-scaled])';

// react-native-web drops maxFontSizeMultiplier, so it is read from React's tree.
const findMaxMultiplier = element => {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
};

const scaleElement = (element, fontScale) => {
  const multiplier = Math.min(fontScale, findMaxMultiplier(element));
  const {fontSize, lineHeight} = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }
  element.dataset.scaled = 'true';
};

// Scales the text inside rootElement as a phone's text size setting does.
export const emulateFontScale = (rootElement, fontScale) => {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
  new MutationObserver(() =>
    rootElement
      .querySelectorAll(TEXT_SELECTOR)
      .forEach(element => scaleElement(element, fontScale)),
  ).observe(rootElement, {childList: true, subtree: true});
};
