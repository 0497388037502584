import {
  buildCallUp,
  buildCallUpDraft,
  buildPoll,
  buildPollingMatch,
  buildPublishedMatch,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";

import {
  act,
  advanceTime,
  fillField,
  navigateBack,
  pickDateTime,
  pressButton,
  renderApp,
  screen,
} from "../../../test/harness";

const POLL_ID = buildPoll().id;

function renderPreview({ venue = buildVenue(), poll = buildPoll() } = {}) {
  const callUpDraft = buildCallUpDraft({ selectedPlayerIds: ["player-7", "player-1"] });
  return renderApp({
    url: "/matches/match-1/notice",
    teams: [buildTeam()],
    venues: [venue],
    matches: [buildPollingMatch({ venueId: venue.id, poll, callUpDraft })],
  });
}

async function readStoredMatch(storage) {
  return (await storage.readData()).matches["match-1"];
}

test("stores the call-up before the share sheet opens", async () => {
  const { share, storage } = await renderPreview();
  const shareText = jest
    .spyOn(share, "shareText")
    .mockImplementation(() => readStoredMatch(storage));

  await pressButton("Publish and share");

  await expect(shareText.mock.results[0].value).resolves.toMatchObject({ status: "published" });
});

test("shares nothing when the call-up cannot be stored", async () => {
  const { share, storage } = await renderPreview();
  storage.isWriteFailing = true;

  await pressButton("Publish and share");

  expect(share.sharedTexts).toEqual([]);
});

test("publishes a match whose link has expired", async () => {
  await renderPreview({ poll: buildPoll({ state: "expired" }) });

  await pressButton("Publish and share");

  expect(screen.getByText("Published")).toBeOnTheScreen();
});

test("publishes nothing when the coach goes back during a slow close", async () => {
  const { server, storage } = await renderPreview();
  server.latencyMs = 3000;
  await pressButton("Publish and share");

  await navigateBack();
  await advanceTime(3000);

  expect((await readStoredMatch(storage)).status).toBe("polling");
});

describe("when the poll cannot be closed", () => {
  async function publishOffline() {
    const app = await renderPreview();
    await act(async () => app.server.setOffline(true));
    await pressButton("Publish and share");
    return app;
  }

  test("publishes nothing and asks to retry", async () => {
    const { storage } = await publishOffline();

    expect(
      screen.getByText("Could not close the poll. Check your connection and retry."),
    ).toBeOnTheScreen();
    expect((await readStoredMatch(storage)).status).toBe("polling");
  });

  test("publishes on a retry that succeeds", async () => {
    const { server, share } = await publishOffline();
    await act(async () => server.setOffline(false));

    await pressButton("Retry");

    expect(share.sharedTexts).toHaveLength(1);
  });

  test('says that the link is still open after "Publish anyway"', async () => {
    await publishOffline();

    await pressButton("Publish anyway (link stays open)");

    expect(screen.getByText("Published")).toBeOnTheScreen();
    expect(screen.getByText("Link still open")).toBeOnTheScreen();
  });

  test('closes the link once back online after "Publish anyway"', async () => {
    const { server } = await publishOffline();
    await pressButton("Publish anyway (link stays open)");

    server.setOffline(false);
    await advanceTime(60_000);

    expect(screen.getByText("Replies closed")).toBeOnTheScreen();
  });

  test('keeps the call-up as published when a vote follows "Publish anyway"', async () => {
    const { server, storage } = await publishOffline();
    await pressButton("Publish anyway (link stays open)");
    server.voteAsFamily(POLL_ID, "#7 Player 7", "unavailable");

    server.setOffline(false);
    await advanceTime(60_000);

    expect((await readStoredMatch(storage)).callUp.rosterSnapshot["player-7"]).toBe("none");
  });
});

describe("when the final votes hold a selected player's decline", () => {
  async function publishAfterUnseenDecline() {
    const app = await renderPreview();
    app.server.isDroppingEvents = true;
    app.server.voteAsFamily(POLL_ID, "#7 Player 7", "unavailable");
    await pressButton("Publish and share");
    return app;
  }

  test("names the player before anything is published", async () => {
    const { storage } = await publishAfterUnseenDecline();

    expect(screen.getByText("Now unavailable: Player 7")).toBeOnTheScreen();
    expect((await readStoredMatch(storage)).status).toBe("polling");
  });

  test("publishes once the coach confirms", async () => {
    const { share } = await publishAfterUnseenDecline();

    await pressButton("Publish with this squad");

    expect(share.sharedTexts).toEqual([expect.stringContaining("2. Player 7 (#7)")]);
  });

  test("lets the coach return to the builder", async () => {
    await publishAfterUnseenDecline();

    await pressButton("Change the squad");

    expect(screen).toHavePathname("/matches/match-1/call-up");
  });
});

describe("with a venue that has no coordinates", () => {
  const venue = buildVenue({ coordinates: undefined });

  test("asks to check its link before closing the poll", async () => {
    const { server } = await renderPreview({ venue });

    await pressButton("Publish and share");

    expect(screen.getByText("Check the map link")).toBeOnTheScreen();
    expect(server.listPolls()).toMatchObject([{ closed: false }]);
  });

  test("remembers that the link is confirmed", async () => {
    const { storage } = await renderPreview({ venue });
    await pressButton("Publish and share");

    await pressButton("The link is right");

    expect((await storage.readData()).venues["venue-1"].isLinkConfirmed).toBe(true);
  });
});

describe("a published match", () => {
  function renderPublishedMatch(options = {}) {
    return renderApp({
      url: "/matches/match-1",
      teams: [buildTeam()],
      matches: [buildPublishedMatch()],
      ...options,
    });
  }

  test("regenerates its notice in the current format when shared again", async () => {
    const { share } = await renderPublishedMatch({ settings: { messageFormat: "plain" } });

    await pressButton("Share again");

    expect(share.sharedTexts).toEqual([expect.stringContaining("\nSquad (1)\n1. Player 1 (#1)")]);
  });

  test("shares its edited times and wording", async () => {
    const { share } = await renderPublishedMatch();
    await pressButton("Edit");
    await pickDateTime(/^Kick-off/, "11:00");
    await fillField("Kit", "Blue away");
    await pressButton("Save notice");

    await pressButton("Share again");

    expect(share.sharedTexts[0]).toContain("Meet 10:15 · Kick-off 11:00");
    expect(share.sharedTexts[0]).toContain("Kit: Blue away");
  });

  describe("whose venue has since got an unconfirmed link", () => {
    const venue = buildVenue({ coordinates: undefined });
    const records = {
      venues: [venue],
      matches: [buildPublishedMatch({ venueId: venue.id, callUp: buildCallUp({ venue }) })],
    };

    test("is not shared before the link is confirmed", async () => {
      const { share } = await renderPublishedMatch(records);

      await pressButton("Share again");

      expect(share.sharedTexts).toEqual([]);
    });

    test("is shared once the link is confirmed", async () => {
      const { share } = await renderPublishedMatch(records);
      await pressButton("Share again");

      await pressButton("The link is right");

      expect(share.sharedTexts).toHaveLength(1);
    });
  });

  test("is read-only once its day has passed", async () => {
    await renderPublishedMatch({ now: new Date("2027-01-20T12:00:00Z") });

    expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  });

  test("reports a share sheet that fails to open", async () => {
    const { share } = await renderPublishedMatch();
    jest.spyOn(share, "shareText").mockRejectedValue(new Error("No activity found"));

    await pressButton("Share again");

    expect(screen.getByText("The share sheet did not open. Try again.")).toBeOnTheScreen();
  });
});
