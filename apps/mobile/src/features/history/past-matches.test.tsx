import { buildMatch, buildPublishedMatch, buildTeam } from "@squadsheet/domain/factories";

import { pickDateTime, pressButton, pressControl, renderApp, screen } from "../../../test/harness";

const TEAMS = [buildTeam(), buildTeam({ id: "team-2", name: "U10 Girls" })];

function buildMatchAgainst(opponent, date, overrides = {}) {
  return buildPublishedMatch({
    id: opponent,
    opponent,
    startsAt: `${date}T10:30:00+01:00`,
    poll: undefined,
    ...overrides,
  });
}

const MATCHES = [
  buildMatchAgainst("Kingsway", "2026-03-07"),
  buildMatchAgainst("Oakfield", "2026-11-28"),
  buildMatchAgainst("Westbrook", "2026-12-05"),
  buildMatchAgainst("Harbour", "2026-12-12", { teamId: "team-2" }),
];

function renderHistory(options = {}) {
  return renderApp({ url: "/history", teams: TEAMS, matches: MATCHES, ...options });
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map((text) => text.props.children);
}

async function openCustomRange() {
  await pressButton("Dates: Season 2026/27");
  await pressControl("radio", "Choose dates");
}

describe("the list", () => {
  test("shows this season's matches by month, latest first", async () => {
    await renderHistory();

    expect(listTexts(/^vs |^\w+ 2026$/)).toEqual([
      "December 2026",
      "vs Harbour",
      "vs Westbrook",
      "November 2026",
      "vs Oakfield",
    ]);
  });

  test("omits upcoming and unpublished matches", async () => {
    await renderHistory({
      matches: [
        buildMatchAgainst("Oakfield", "2027-01-07"),
        buildMatchAgainst("Westbrook", "2027-01-08"),
        buildMatch({ status: "cancelled", startsAt: "2026-12-05T10:30:00+01:00" }),
      ],
    });

    expect(listTexts(/^vs /)).toEqual(["vs Oakfield"]);
  });

  test("opens a read-only match", async () => {
    await renderHistory();

    await pressButton(/vs Oakfield/);

    expect(await screen.findByText("Red home")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  });
});

describe("the filters", () => {
  test("select one team", async () => {
    await renderHistory();
    await pressButton("Team: All teams");

    await pressControl("radio", "U10 Girls");

    expect(listTexts(/^vs /)).toEqual(["vs Harbour"]);
  });

  test("select an earlier season", async () => {
    await renderHistory();
    await pressButton("Dates: Season 2026/27");

    await pressControl("radio", /Season 2025\/26/);

    expect(listTexts(/^vs /)).toEqual(["vs Kingsway"]);
  });

  test("follow the season start setting", async () => {
    await renderHistory({ settings: { seasonStart: { month: 12, day: 6 } } });

    expect(listTexts(/^vs /)).toEqual(["vs Harbour"]);
  });

  test("include both ends of a custom range", async () => {
    await renderHistory();
    await openCustomRange();
    await pickDateTime(/^From,/, "2026-03-07");
    await pickDateTime(/^To,/, "2026-11-28");

    await pressButton("Show these dates");

    expect(listTexts(/^vs /).sort()).toEqual(["vs Kingsway", "vs Oakfield"]);
  });

  test("reject a range that starts after its end", async () => {
    await renderHistory();
    await openCustomRange();

    await pickDateTime(/^From,/, "2027-08-01");

    expect(screen.getByText("The end date cannot be before the start date")).toBeOnTheScreen();
  });
});

describe("an empty list", () => {
  test.each([
    ["no team", { teams: [], matches: [] }, "New team"],
    ["no call-up", { matches: [] }, "Go to matches"],
    ["only an upcoming call-up", { matches: [buildPublishedMatch()] }, "Open the next match"],
  ])("offers the next step with %s", async (_, options, expectedAction) => {
    await renderHistory(options);

    expect(screen.getByRole("button", { name: expectedAction })).toBeOnTheScreen();
  });

  test("offers the season of the latest call-up", async () => {
    await renderHistory({ matches: [buildMatchAgainst("Kingsway", "2026-03-07")] });

    await pressButton("Show season 2025/26");

    expect(listTexts(/^vs /)).toEqual(["vs Kingsway"]);
  });
});
