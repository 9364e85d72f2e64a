/** Fakes of the native-only views. Each renders an empty View that carries its props, so `fireEvent` reaches them. */
import { fireEvent, screen } from "@testing-library/react-native";
import { useEffect, useImperativeHandle, useState } from "react";
import { View } from "react-native";
import { createFakeRendererPage } from "./fakeRendererPage.js";

const PICKER_TEST_ID = "fake-date-time-picker";
const WEB_VIEW_TEST_ID = "fake-web-view";
const WEB_VIEW_METHOD_NAMES = [
  "goBack",
  "goForward",
  "injectJavaScript",
  "postMessage",
  "reload",
  "stopLoading",
];

function FakeDateTimePicker(props) {
  return <View {...props} testID={PICKER_TEST_ID} />;
}

function FakeWebView({ ref, ...props }) {
  const [mockMethods] = useState(() =>
    Object.fromEntries(WEB_VIEW_METHOD_NAMES.map((name) => [name, jest.fn()])),
  );
  useImperativeHandle(ref, () => mockMethods, [mockMethods]);
  return <View {...props} mockMethods={mockMethods} testID={WEB_VIEW_TEST_ID} />;
}

/** Returns a MapRenderer view over `createFakeRendererPage`, which receives `methods`. */
export function createFakeMapRendererView(methods) {
  return function FakeMapRenderer({ ref, onMessage }) {
    const [page] = useState(() => createFakeRendererPage(onMessage, methods));
    useImperativeHandle(ref, () => page, [page]);
    useEffect(() => page.loadPage(), [page]);
    return null;
  };
}

export const FAKE_VIEWS = {
  DateTimePicker: FakeDateTimePicker,
  MapRenderer: createFakeMapRendererView(),
  StreetMap: null,
  WebView: FakeWebView,
};

/** Returns the open picker's element, or null if none is open. */
export function queryPicker() {
  return screen.queryByTestId(PICKER_TEST_ID);
}

export async function confirmPicker(at) {
  fireEvent(await screen.findByTestId(PICKER_TEST_ID), "confirm", at);
}

export async function cancelPicker() {
  fireEvent(await screen.findByTestId(PICKER_TEST_ID), "cancel");
}

/** Resolves to the web view's element. `props.mockMethods` records the calls made through its ref. */
export function findWebView() {
  return screen.findByTestId(WEB_VIEW_TEST_ID);
}
