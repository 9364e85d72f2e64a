/** Measures the visible screen in the DOM: touch targets, roles, names, text contrast and clipped text. */
import { TOUCH_TARGET } from "../../src/theme/layout.js";
import { getContrastRatio, MIN_TEXT_CONTRAST_RATIO } from "../../src/theme/lineColors.js";

// Inactive screens stay in the document.
const VISIBLE_SELECTOR = ":visible:not([aria-hidden=true], [aria-hidden=true] *)";
// A button without tabindex is a map label for screen readers. Touches go to the map's tap gesture.
const CONTROL_SELECTOR = `:is(button[tabindex], input, [role=link], [role=radio], [role=tab], [role=checkbox])${VISIBLE_SELECTOR}`;
const UNTYPED_CONTROL_SELECTOR = `div[tabindex="0"]:not([role])${VISIBLE_SELECTOR}`;
const TEXT_SELECTOR = `div[dir=auto]:not([aria-disabled=true] *)${VISIBLE_SELECTOR}`;

/** Runs in the page. */
function measureControls(elements) {
  return elements.map((element) => ({
    name: element.ariaLabel || element.textContent.replace(/\p{Private_Use}/gu, "").trim(),
    width: element.offsetWidth,
    height: element.offsetHeight,
  }));
}

/** Runs in the page. Text is clipped if it crosses the side of an ancestor that does not scroll horizontally. */
function measureTexts(elements) {
  const getStyle = (element) => globalThis.getComputedStyle(element);
  return elements.map((element) => {
    const ancestors = [];
    for (let node = element; node; node = node.parentElement) ancestors.push(node);
    const clippingAncestor = ancestors.slice(1).find((node) => getStyle(node).overflowX !== "visible");
    const bounds = element.getBoundingClientRect();
    const clipBounds = clippingAncestor.getBoundingClientRect();
    const isOutside = bounds.left < clipBounds.left - 1 || bounds.right > clipBounds.right + 1;
    return {
      text: element.textContent,
      color: getStyle(element).color,
      backgroundColor: ancestors
        .map((node) => getStyle(node).backgroundColor)
        .find((color) => color.startsWith("rgb(")),
      isClipped:
        element.scrollWidth > element.clientWidth + 1 ||
        (isOutside && getStyle(clippingAncestor).overflowX === "hidden"),
    };
  });
}

function convertToHex(rgbColor = "rgb(255, 255, 255)") {
  const channels = rgbColor.match(/\d+/g).slice(0, 3);
  return `#${channels.map((channel) => Number(channel).toString(16).padStart(2, "0")).join("")}`;
}

function listControlViolations({ name, width, height }) {
  return [
    name === "" && `A control of ${width}x${height} pt has no accessible name`,
    Math.min(width, height) < TOUCH_TARGET &&
      `The control "${name}" is ${width}x${height} pt, below ${TOUCH_TARGET} pt`,
  ];
}

function listTextViolations({ text, color, backgroundColor, isClipped }) {
  const contrastRatio = getContrastRatio(convertToHex(color), convertToHex(backgroundColor));
  return [
    contrastRatio < MIN_TEXT_CONTRAST_RATIO &&
      `The text "${text}" has a contrast ratio of ${contrastRatio.toFixed(2)}`,
    isClipped && `The text "${text}" is clipped`,
  ];
}

/** Resolves to one message for each violation on the Playwright `page`. */
export async function auditScreen(page) {
  const [controls, untypedControls, texts] = await Promise.all([
    page.locator(CONTROL_SELECTOR).evaluateAll(measureControls),
    page.locator(UNTYPED_CONTROL_SELECTOR).evaluateAll(measureControls),
    page.locator(TEXT_SELECTOR).evaluateAll(measureTexts),
  ]);
  const messages = [
    ...controls.flatMap(listControlViolations),
    ...untypedControls.map(({ name }) => `The control "${name}" has no role`),
    ...texts.flatMap(listTextViolations),
  ];
  return [...new Set(messages.filter(Boolean))];
}
