import { addDaysToDate } from "@squadsheet/domain";
import {
  buildCallUp,
  buildPlayer,
  buildPublishedMatch,
  buildTeam,
} from "@squadsheet/domain/factories";
import { Dimensions } from "react-native";

import { pressButton, pressControl, renderApp, screen, within } from "../../../test/harness";

const ZOE = buildPlayer({ id: "zoe", displayName: "Zoë K.", shirtNumber: 5 });
const LEO = buildPlayer({ id: "leo", displayName: "Leo C.", shirtNumber: 13 });

/** Named for Zoë's outcome. Leo is always available and selected. */
const CALL_UPS = {
  selected: { selectedPlayerIds: ["leo", "zoe"], answers: { zoe: "available" } },
  omitted: { selectedPlayerIds: ["leo"], answers: { zoe: "available" } },
  unavailable: { selectedPlayerIds: ["leo"], answers: { zoe: "unavailable" } },
  notInRoster: { selectedPlayerIds: ["leo"], answers: {} },
};

/** Builds daily matches from `firstDate`. `outcomeCounts` maps keys of `CALL_UPS` to match counts. */
function buildMatches(outcomeCounts, { firstDate = "2026-11-01", teamId = "team-1" } = {}) {
  return Object.entries(outcomeCounts)
    .flatMap(([outcome, length]) => Array.from({ length }, () => CALL_UPS[outcome]))
    .map(({ selectedPlayerIds, answers }, index) =>
      buildPublishedMatch({
        id: `${teamId}-${firstDate}-${index}`,
        teamId,
        opponent: `Club ${index + 1}`,
        startsAt: `${addDaysToDate(firstDate, index)}T10:30:00+01:00`,
        poll: undefined,
        callUp: buildCallUp({
          selectedPlayerIds,
          rosterSnapshot: { leo: "available", ...answers },
        }),
      }),
    );
}

const MATCHES = buildMatches({ selected: 1, omitted: 1, unavailable: 1 });

async function renderRotation({ players = [ZOE, LEO], width = 390, ...options } = {}) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
  const teams = [buildTeam({ players }), buildTeam({ id: "team-2", name: "U10 Girls", players })];
  const app = await renderApp({ url: "/history", teams, matches: MATCHES, ...options });
  await pressControl("radio", "Rotation");
  return app;
}

/** Returns called up, not called up, unavailable, no reply and the percentage. */
function getRowCells(name) {
  const [, ...cells] = within(screen.getByRole("button", { name })).getAllByText(/^(\d+%?|–)$/);
  return cells.map((cell) => cell.props.children);
}

function listPlayerNames() {
  return screen.getAllByText(/^(Zoë|Leo)/).map((text) => text.props.children);
}

describe("the table", () => {
  test("acceptance check 8: one call-up in three matches is 33%", async () => {
    await renderRotation();

    expect(getRowCells(/Zoë/)).toEqual([1, 2, 1, 0, "33%"]);
  });

  test("shows 80% for a player who joins at match 21 of 30 and is selected 8 times", async () => {
    await renderRotation({ matches: buildMatches({ notInRoster: 20, selected: 8, omitted: 2 }) });

    expect(getRowCells(/Zoë/)).toEqual([8, 2, 0, 0, "80%"]);
  });

  test("shows 40% for a player selected 4 of 10 times and then deactivated", async () => {
    await renderRotation({
      players: [{ ...ZOE, active: false }, LEO],
      matches: buildMatches({ selected: 4, omitted: 6, notInRoster: 5 }),
    });

    expect(getRowCells(/Zoë/)).toEqual([4, 6, 0, 0, "40%"]);
  });

  test("shows a dash for a zero denominator", async () => {
    await renderRotation({ matches: buildMatches({ notInRoster: 1 }) });

    expect(getRowCells(/Zoë/)).toEqual([0, 0, 0, 0, "–"]);
  });

  test("lists an archived player who has a match", async () => {
    await renderRotation({ players: [{ ...ZOE, archived: true }, LEO] });

    expect(listPlayerNames()).toEqual(["Zoë K.", "Leo C."]);
  });

  test("says that it includes an upcoming match", async () => {
    await renderRotation({ now: new Date("2026-11-03T08:00:00Z") });

    expect(screen.getByText("Includes 1 published match still to be played.")).toBeOnTheScreen();
  });

  test.each([
    ["team", { teamId: "team-2" }, "Team: U12 A", "U10 Girls"],
    ["season", { firstDate: "2026-03-01" }, "Dates: Season 2026/27", /Season 2025\/26/],
  ])("counts only the selected %s", async (_, matchOptions, filterName, optionName) => {
    await renderRotation({ matches: [...MATCHES, ...buildMatches({ selected: 2 }, matchOptions)] });
    await pressButton(filterName);

    await pressControl("radio", optionName);

    expect(getRowCells(/Zoë/)).toEqual([2, 0, 0, 0, "100%"]);
  });
});

describe("sorting", () => {
  test.each(["Sort by: Player", "Sort by: Called up", "Sort by: Call-up %, sorted ascending"])(
    'reorders the rows on a press of "%s"',
    async (headerName) => {
      await renderRotation();

      await pressButton(headerName);

      expect(listPlayerNames()).toEqual(["Leo C.", "Zoë K."]);
    },
  );

  test("uses a menu on a narrow screen", async () => {
    await renderRotation({ width: 320 });
    await pressButton(/^Sort by/);

    await pressControl("radio", "Player");

    expect(listPlayerNames()).toEqual(["Leo C.", "Zoë K."]);
  });
});

describe("a player's season", () => {
  test("counts the times left out", async () => {
    await renderRotation({ matches: buildMatches({ omitted: 2, unavailable: 1 }) });

    await pressButton(/Zoë/);

    expect(await screen.findByLabelText("Left out 2")).toBeOnTheScreen();
  });

  test("shows the outcome of each match since the player joined", async () => {
    await renderRotation({ matches: buildMatches({ notInRoster: 1, selected: 1, omitted: 1 }) });

    await pressButton(/Zoë/);

    const rows = await screen.findAllByRole("button", { name: /vs Club/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/vs Club 3.*Left out$/);
    expect(rows[1]).toHaveTextContent(/vs Club 2.*Called up$/);
  });

  test("explains that a new player has no match", async () => {
    await renderRotation({ matches: buildMatches({ notInRoster: 1 }) });

    await pressButton(/Zoë/);

    expect(await screen.findByText(/^Zoë K. was not in the team/)).toBeOnTheScreen();
  });
});

test("exports the table as CSV in which a formula stays text", async () => {
  const { files } = await renderRotation({ players: [{ ...ZOE, displayName: "=1+1" }, LEO] });

  await pressButton("Export rotation as a spreadsheet (CSV)");

  expect(files.sharedFiles).toEqual([
    {
      name: "Rotation-U12-A-2026-08-01-2027-07-31.csv",
      mimeType: "text/csv",
      text: [
        '\uFEFF"Player","Shirt number","Called up","Not called up","Unavailable","No reply","Left out","Call-up %"',
        `"'=1+1",5,1,2,1,0,1,33`,
        '"Leo C.",13,3,0,0,0,0,100',
      ].join("\r\n"),
    },
  ]);
});
