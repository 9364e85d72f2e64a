/** Tests the iOS picker sheet over the library's own JavaScript. */
import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { IosDateTimePicker } from "../../../src/adapters/views/IosDateTimePicker.js";

const props = {
  mode: "time",
  valueAt: 60_000,
  timezone: "Pacific/Honolulu",
  locale: "en",
  labels: { confirm: "Done", cancel: "Cancel" },
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const getNativePicker = () => screen.UNSAFE_getByType(DateTimePicker).findByType("RNDateTimePicker");

beforeEach(() => {
  jest.clearAllMocks();
  render(<IosDateTimePicker {...props} />);
});

test("shows valueAt in the agency's time zone with a 12-hour clock", () => {
  expect(getNativePicker().props).toMatchObject({
    date: 60_000,
    timeZoneName: "Pacific/Honolulu",
    locale: "en@calendar=gregorian;hours=h12",
  });
});

test("confirms only the last selection, on Done", () => {
  fireEvent(getNativePicker(), "change", { nativeEvent: { timestamp: 120_000 } });
  fireEvent(getNativePicker(), "change", { nativeEvent: { timestamp: 180_000 } });

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(props.onConfirm.mock.calls).toEqual([[180_000]]);
});

test("discards the selection on Cancel", () => {
  fireEvent(getNativePicker(), "change", { nativeEvent: { timestamp: 120_000 } });

  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
