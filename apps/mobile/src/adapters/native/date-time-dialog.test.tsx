import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import "../../i18n/i18n";
import { DateTimeDialog } from "./date-time-dialog";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = {
  mode: "time",
  title: "Kick-off",
  value: "15:30",
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<DateTimeDialog {...PROPS} />);
});

describe("DateTimeDialog", () => {
  test("opens a 24-hour dialog at the wall-clock value", () => {
    expect(getDialogOptions()).toMatchObject({
      mode: "time",
      is24Hour: true,
      timeZoneName: "UTC",
      value: new Date("2000-01-01T15:30:00Z"),
    });
  });

  test("confirms the selection as a wall-clock value", () => {
    getDialogOptions().onValueChange({}, new Date("2000-01-01T09:05:00Z"));

    expect(PROPS.onConfirm).toHaveBeenCalledWith("09:05");
  });

  test.each(["onDismiss", "onError"])("cancels after %s", (callbackName) => {
    getDialogOptions()[callbackName]();

    expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
  });

  test("does not reopen the dialog on a re-render", () => {
    screen.rerender(<DateTimeDialog {...PROPS} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test("dismisses the dialog on unmount", () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });
});
