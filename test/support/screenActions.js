/** What a rider does and reads on any screen, by role and accessibility label. */
import { act, fireEvent, screen } from "@testing-library/react-native";
import { confirmPicker } from "./fakeViews.js";

/** Waits for the control that has `role` and the accessible `name`, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function typeSearchText(searchText) {
  fireEvent.changeText(await screen.findByRole("searchbox"), searchText);
}

/** Returns the accessibility labels that match `pattern`, in tree order. */
export function getLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map(getLabel);
}

/** Like `getLabels`, in visual order, for the rows of a FlashList, which reorders its recycled cells by `top`. */
export function getListLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .sort((a, b) => getCellTop(a) - getCellTop(b))
    .map(getLabel);
}

function getLabel({ props }) {
  return props["aria-label"] ?? props.accessibilityLabel;
}

function getCellTop(element) {
  return element.props.style?.top ?? getCellTop(element.parent);
}

/** Chooses the date of `at` and then its time in the screen's date-time field. */
export async function chooseDateTime(at) {
  await pressButton(/^Change date/);
  await confirmPicker(at);
  await pressButton(/^Change time/);
  await confirmPicker(at);
}

/** Lets `durationMs` pass on the fake clock and renders the result. */
export async function advanceClock(adapters, durationMs) {
  await act(async () => adapters.clock.advanceBy(durationMs));
}

export async function setOnline(adapters, isOnline) {
  await act(async () => adapters.connectivity.setOnline(isOnline));
}

export async function setForeground(adapters, isForeground) {
  await act(async () => adapters.appState.setForeground(isForeground));
}
