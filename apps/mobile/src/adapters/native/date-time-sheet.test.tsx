import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { UiProvider } from "@squadsheet/ui";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions, useColorScheme } from "react-native";

import { i18n } from "../../i18n/i18n";
import { DateTimeSheet } from "./date-time-sheet";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

function renderSheet({ width = 390 } = {}) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <UiProvider closeLabel="Close">
      <DateTimeSheet mode="date" title="Date" value="2027-03-28" {...callbacks} />
    </UiProvider>,
  );
  return callbacks;
}

function getPickerProps() {
  return NativeDateTimePicker.mock.lastCall[0];
}

beforeEach(async () => {
  useColorScheme.mockReturnValue("light");
  await i18n.changeLanguage("en");
});

describe("DateTimeSheet", () => {
  test("shows a calendar at the wall-clock value", () => {
    renderSheet();

    expect(getPickerProps()).toMatchObject({
      display: "inline",
      timeZoneName: "UTC",
      value: new Date("2027-03-28T12:00:00Z"),
    });
  });

  test("shows wheels on a screen that is narrower than the calendar", () => {
    renderSheet({ width: 320 });

    expect(getPickerProps().display).toBe("spinner");
  });

  test("confirms the selection on Done", () => {
    const { onConfirm } = renderSheet();
    act(() => getPickerProps().onValueChange({}, new Date("2027-10-31T12:00:00Z")));

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onConfirm.mock.calls).toEqual([["2027-10-31"]]);
  });

  test("cancels when the sheet is closed", () => {
    const { onCancel } = renderSheet();

    fireEvent.press(screen.getByRole("button", { name: "Close" }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["en", "en_GB"],
    ["de", "de_DE"],
  ])(
    "maps the interface language %s to the 24-hour locale %s",
    async (language, expectedLocale) => {
      await i18n.changeLanguage(language);

      renderSheet();

      expect(getPickerProps().locale).toBe(expectedLocale);
    },
  );

  test("follows dark mode", () => {
    useColorScheme.mockReturnValue("dark");

    renderSheet();

    expect(getPickerProps()).toMatchObject({ themeVariant: "dark", accentColor: "#6cb0ff" });
  });
});
