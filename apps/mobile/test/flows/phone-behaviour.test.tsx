import { buildPollingMatch, buildTeam } from "@squadsheet/domain/factories";
import { BackHandler, Dimensions, Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { act, pressButton, renderApp, screen } from "../harness";

const INITIAL_WINDOW = Dimensions.get("window");

function renderRoute(url) {
  return renderApp({ url, teams: [buildTeam()], matches: [buildPollingMatch()] });
}

/** Returns the values of the style `property` on the element's host ancestors, nearest first. */
function listAncestorStyles({ parent }, property) {
  if (!parent) return [];
  const style = typeof parent.type === "string" && StyleSheet.flatten(parent.props.style);
  return [style?.[property] ?? [], listAncestorStyles(parent, property)].flat();
}

function setWindow(window) {
  act(() => Dimensions.set({ window }));
}

describe("an open sheet", () => {
  test("hides the screen below from screen readers", async () => {
    await renderRoute("/matches/match-1");

    await pressButton("QR");

    expect(screen.queryByRole("button", { name: "Build call-up" })).toBeNull();
  });

  test("closes on the back button, which only Android has", async () => {
    await renderRoute("/matches/match-1");
    const addListener = jest.spyOn(BackHandler, "addEventListener").mockClear();
    await pressButton("QR");

    act(() => addListener.mock.calls.forEach(([, listener]) => listener()));

    const isClosed = screen.queryByText("Scan to answer") === null;
    expect(isClosed).toBe(Platform.OS === "android");
  });
});

describe("with a home indicator of 34 points", () => {
  beforeEach(() => useSafeAreaInsets.mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 }));

  test("a footer clears it", async () => {
    await renderRoute("/matches/new");

    const button = screen.getByRole("button", { name: "Save match" });
    expect(listAncestorStyles(button, "paddingBottom")).toContain(12 + 34);
  });

  test("the content of a screen without a footer clears it", async () => {
    await renderRoute("/settings/privacy");

    const [heading] = screen.getAllByRole("heading");
    expect(listAncestorStyles(heading, "paddingBottom")).toContain(16 + 34);
  });
});

describe("paired fields", () => {
  afterEach(() => setWindow(INITIAL_WINDOW));

  test.each([
    [1, "row"],
    [2, "column"],
  ])("at font scale %i form a %s", async (fontScale, expectedDirection) => {
    setWindow({ ...INITIAL_WINDOW, width: 390, fontScale });

    await renderRoute("/matches/new");

    const field = screen.getByRole("button", { name: /^Kick-off/ });
    const [, pairDirection] = listAncestorStyles(field, "flexDirection");
    expect(pairDirection).toBe(expectedDirection);
  });
});
