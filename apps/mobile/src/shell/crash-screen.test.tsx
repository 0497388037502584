import { buildTeam } from "@squadsheet/domain/factories";

import { pressButton, renderApp, screen } from "../../test/harness";

function CrashingPicker() {
  throw new Error("The picker cannot render");
}

test("replaces a screen that throws while rendering", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await renderApp({
    url: "/matches/new",
    teams: [buildTeam()],
    adapters: { DateTimePicker: CrashingPicker },
  });

  await pressButton(/^Date/);

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});
