import { buildMatch, buildPlayer, buildTeam, buildVenue } from "@squadsheet/domain/factories";

import { fillField, pressButton, pressControl, renderApp, screen } from "../harness";

const TEXTS = ["$t(notice.title) {{kit}} $&", `"O'Neil" <b>*⚽️*</b>`, "100% & #1?", "__proto__"];

test.each(TEXTS)("the name %s reaches the notice unchanged", async (text) => {
  const { share } = await renderApp({
    url: "/matches/match-1",
    teams: [
      buildTeam({ name: text, defaultKit: text, players: [buildPlayer({ displayName: text })] }),
    ],
    venues: [buildVenue({ name: text })],
    matches: [buildMatch({ opponent: text, venueId: "venue-1" })],
    settings: { messageFormat: "plain" },
  });
  await pressButton("Start availability poll");
  await pressButton("Build call-up");
  await pressControl("checkbox", /No matches yet/);
  await pressButton("Preview");

  await pressButton("Publish and share");

  expect(share.sharedTexts[1].split("\n")).toEqual(
    expect.arrayContaining([
      `CALL-UP · ${text}`,
      `vs ${text} (home)`,
      `${text}, Mill Lane`,
      `Kit: ${text}`,
      `1. ${text} (#1)`,
    ]),
  );
});

test.each(TEXTS)("the search %s becomes a new venue's name unchanged", async (text) => {
  await renderApp({ url: "/venues" });
  await fillField("Search venues", text);

  await pressButton("New venue");

  expect(screen.getByLabelText("Venue name")).toHaveDisplayValue(text);
});
