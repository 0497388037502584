import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { STUB_PICKER_LABEL } from "../fakes/stub-date-time-picker";

/** Presses a control, and lets the promises that its handler starts settle. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function pressTab(name: string) {
  const tab = await screen.findByLabelText(name);
  await act(async () => void fireEvent.press(tab));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Opens the picker of the button `name`, and confirms `value` (`YYYY-MM-DD` or `HH:mm`). */
export async function pickDateTime(name: string | RegExp, value: string) {
  await pressButton(name);
  await fillField(STUB_PICKER_LABEL, value);
}

export function navigateBack() {
  return act(async () => router.back());
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
