import { render } from "@testing-library/react-native";

import { FakePollServer } from "../../../test/fakes/fake-poll-server";
import { advanceTime, pressButton, screen } from "../../../test/harness";
import { createTestAdapters } from "../../../test/harness/test-adapters";
import { AppProviders } from "../../shell/app-providers";
import { DataCredits } from "./data-credits";

jest.mock("../../../assets/geo/venue-credits.json", () => [
  {
    attribution: "© OpenStreetMap contributors",
    license: "ODbL 1.0",
    url: "https://osm.example",
    isShareAlike: true,
  },
]);

async function renderCredits() {
  const adapters = createTestAdapters();
  jest.useFakeTimers();
  render(
    <AppProviders adapters={adapters} pollClient={new FakePollServer().client}>
      <DataCredits />
    </AppProviders>,
  );
  await advanceTime(0);
  return adapters;
}

describe("DataCredits", () => {
  test.each([/Natural Earth/, /GeoNames/, /© OpenStreetMap contributors/])(
    "links to %s",
    async (name) => {
      await renderCredits();

      expect(await screen.findByRole("link", { name })).toBeOnTheScreen();
    },
  );

  test("exports a list that has a share-alike source", async () => {
    const { files } = await renderCredits();

    await pressButton(/Export the venue list/);

    expect(files.sharedFiles).toMatchObject([
      {
        name: "venues.csv",
        text: expect.stringContaining('Wembley Stadium,"Wembley, London",GB,51.556,-0.2796'),
      },
    ]);
  });
});
