/** Tests the life cycle of Android's date and time dialog against a mock of the library. */
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { AndroidDateTimePicker } from "../../../src/adapters/views/AndroidDateTimePicker.js";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  mode: "date",
  valueAt: 60_000,
  timezone: "Pacific/Honolulu",
  labels: { confirm: "Done", cancel: "Cancel" },
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDateTimePicker {...props} />);
});

test("opens in the agency's time zone with a 12-hour clock", () => {
  expect(getDialogOptions()).toMatchObject({
    mode: "date",
    value: new Date(60_000),
    timeZoneName: "Pacific/Honolulu",
    is24Hour: false,
  });
});

test("does not reopen when valueAt changes", () => {
  screen.rerender(<AndroidDateTimePicker {...props} valueAt={120_000} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("opens the time dialog when mode changes", () => {
  screen.rerender(<AndroidDateTimePicker {...props} mode="time" />);

  expect(getDialogOptions().mode).toBe("time");
});

test("passes the selected instant to the latest onConfirm", () => {
  const onConfirm = jest.fn();
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, new Date(180_000));

  expect(onConfirm.mock.calls).toEqual([[180_000]]);
});

test("calls onCancel when the rider dismisses the dialog", () => {
  getDialogOptions().onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test("dismisses the dialog on unmount without calling onCancel", () => {
  screen.unmount();
  getDialogOptions().onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  expect(props.onCancel).not.toHaveBeenCalled();
});
