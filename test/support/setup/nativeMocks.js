/** Jest setup of the screens project: replaces what only Metro, the layout engine or the operating system provides. */
import { setUpTests } from "react-native-reanimated";

jest.mock("../../../src/routeContext.js", () => jest.requireActual("./routeContext.js"));

// The react-native export condition selects axios's XMLHttpRequest build, which has no transport under Jest.
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  addEventListener: () => ({ remove() {} }),
  createURL: (path) => `alanui://${path}`,
  getLinkingURL: jest.fn(() => null),
}));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList's own jestSetup mocks the same module, but also replaces FlashList with an export that does not exist.
// The viewport holds 60 rows, so a test sees a whole screen's list without scrolling.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 3600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 3600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// ReanimatedSwipeable calls `measure`, which only warns under Jest.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  measure: () => ({ x: 0, y: 0, pageX: 0, pageY: 0, width: 390, height: 60 }),
}));

setUpTests();

// When it loads beside a global Buffer, @exodus/bytes assumes Node and takes Expo's UTF-8-only TextDecoder for a
// complete one. Loading it without Buffer selects the code that runs on a phone.
const { Buffer: NodeBuffer } = globalThis;
globalThis.Buffer = undefined;
require("@exodus/bytes/utf8.js");
globalThis.Buffer = NodeBuffer;
