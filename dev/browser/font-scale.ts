// Emulates the system text size, which react-native-web lacks. To set it:
// `dispatchEvent(new CustomEvent('fontscalechange', { detail: 2 }))`.
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

/** The fields that this file reads of React's internal node. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
  alternate: Fiber | null;
}

/** Icons are glyphs of this font in the browser, and keep their size on a phone. */
const ICON_FONT_PREFIX = 'MaterialSymbols';

let fontScale = 1;
const domObserver = new MutationObserver(scaleAllText);

export function installFontScaling(): void {
  // Registered before any component's listener, so that `useWindowDimensions` returns the changed object.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  addEventListener('fontscalechange', (event) => {
    fontScale = (event as CustomEvent<number>).detail;
    visualViewport?.dispatchEvent(new Event('resize'));
    if (fontScale === 1) domObserver.disconnect();
    else
      domObserver.observe(document.body, {
        childList: true,
        characterData: true,
        attributeFilter: ['class'],
        subtree: true,
      });
    scaleAllText();
  });
}

/** Sets the variables that the `data-scaled-text` rule in preview.css reads. */
function scaleAllText(): void {
  for (const element of document.querySelectorAll('[data-scaled-text]'))
    element.removeAttribute('data-scaled-text');
  const texts = [...document.querySelectorAll<HTMLElement>('div, span, a, h1, input, textarea')]
    .map(measureText)
    .filter((text) => text !== null);

  for (const { element, fontSize, lineHeight } of texts) {
    element.setAttribute('data-scaled-text', '');
    element.style.setProperty('--font-size', `${fontSize}px`);
    element.style.setProperty('--line-height', Number.isNaN(lineHeight) ? 'normal' : `${lineHeight}px`);
  }
  for (const { element } of texts.filter((text) => text.adjustsFontSizeToFit)) shrinkToFit(element);
}

interface ScaledText {
  element: HTMLElement;
  fontSize: number;
  lineHeight: number;
  adjustsFontSizeToFit?: boolean;
}

/** Returns the scaled metrics of `element`, or `null` if it is not text that grows. */
function measureText(element: HTMLElement): ScaledText | null {
  const props = findTextProps(element);
  if (!props) return null;
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  const scale = props.allowFontScaling ? Math.min(fontScale, props.maxFontSizeMultiplier || Infinity) : 1;
  if (scale === 1 || fontFamily.includes(ICON_FONT_PREFIX)) return null;
  return {
    element,
    fontSize: parseFloat(fontSize) * scale,
    lineHeight: parseFloat(lineHeight) * scale,
    adjustsFontSizeToFit: props.adjustsFontSizeToFit,
  };
}

/** react-native-web keeps the scaling props out of the DOM, so they are read from the component that rendered `element`. */
function findTextProps(element: HTMLElement): TextProps | null {
  const hostFiber = getCurrentFiber(element);
  for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.type !== Text && fiber.type !== TextInput) continue;
    const props = fiber.memoizedProps;
    const parentProps = element.parentElement && findTextProps(element.parentElement);
    return {
      allowFontScaling: props.allowFontScaling ?? parentProps?.allowFontScaling ?? true,
      maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? parentProps?.maxFontSizeMultiplier,
      adjustsFontSizeToFit: props.adjustsFontSizeToFit,
    };
  }
  return null;
}

/** React alternates between two fibers for each element. The current one has the element's committed props. */
function getCurrentFiber(element: HTMLElement): Fiber | null | undefined {
  const fields = Object.entries(element);
  const fiber: Fiber | undefined = fields.find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  const committedProps = fields.find(([key]) => key.startsWith('__reactProps$'))?.[1];
  return fiber?.memoizedProps === committedProps ? fiber : (fiber?.alternate ?? fiber);
}

function shrinkToFit(element: HTMLElement): void {
  element.style.removeProperty('--fit-ratio');
  if (element.scrollWidth <= element.clientWidth) return;
  // The margin covers rounding, and letter spacing, which does not shrink.
  element.style.setProperty('--fit-ratio', String((0.97 * element.clientWidth) / element.scrollWidth));
}
