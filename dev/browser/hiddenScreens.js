/**
 * In a browser the stack hides a covered screen with `display: none`. FlashList then measures each row as 0 pt high
 * and mounts all of them, which blocks the page for seconds. This rule keeps the screen's layout, as a phone does.
 */

const HIDDEN_SCREEN_RULE =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';

export function keepHiddenScreenLayout() {
  document.head.append(Object.assign(document.createElement("style"), { textContent: HIDDEN_SCREEN_RULE }));
}
