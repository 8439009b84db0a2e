import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';
const MIN_FITTED_FONT_SIZE = 6;

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

/** react-native-web drops the scaling props, so they are read from the element's React ancestors. */
function findTextProp<Name extends keyof TextProps>(element: HTMLElement, name: Name) {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const value = fiber.memoizedProps?.[name];
    if (value !== undefined) return value;
  }
  return undefined;
}

function calculateScale(element: HTMLElement, fontScale: number): number {
  if (findTextProp(element, 'allowFontScaling') === false) return 1;
  return Math.min(fontScale, findTextProp(element, 'maxFontSizeMultiplier') || Infinity);
}

function shrinkToFit(element: HTMLElement): void {
  let fontSize = parseFloat(element.style.fontSize);
  while (element.scrollWidth > element.clientWidth && fontSize > MIN_FITTED_FONT_SIZE) {
    fontSize -= 1;
    element.style.fontSize = `${fontSize}px`;
  }
}

function scaleNewText(fontScale: number): void {
  // Every size is read before any is written, because nested text inherits its size.
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
    .filter((element) => !element.parentElement?.closest('[data-is-scaled]'))
    .filter((element) => !element.hasAttribute('data-is-scaled'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });

  for (const { element, fontSize, lineHeight } of texts) {
    const scale = calculateScale(element, fontScale);
    element.setAttribute('data-is-scaled', '');
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
  for (const { element } of texts) {
    if (findTextProp(element, 'adjustsFontSizeToFit')) shrinkToFit(element);
  }
}

/** Imitates a phone's font size setting, which react-native-web fixes at 1. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const observer = new MutationObserver(() => scaleNewText(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}
