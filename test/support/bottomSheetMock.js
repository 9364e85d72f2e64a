/** Import this in a test that opens a bottom sheet, whose scroll view warns because Jest's views have no native tag. */
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));
