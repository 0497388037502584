import { addDaysToDate } from "@squadsheet/domain";
import { buildTeam, buildVenue } from "@squadsheet/domain/factories";
import { getStringAsync } from "expo-clipboard";

import { act, fillField, pressButton, pressTab, renderApp } from "../harness";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const CHAT_MESSAGE = `Hi all, here is the squad:
1 Noah Brown (GK)
2 Omar Said
3 Amara Okafor
4 Luca Ferri
5 Zoë King
6 Sam Wood
7 Mateo Ruiz
8 Ivy Tran
9 Yusuf Demir
10 Ella Moss
11 Kai Ng
12 Rosa Pike
13 Leo Clark
14 Finn Hart
Coach: Pat Lane`;

/** 22 weekly rounds of two matches. Millbrook is at home in the first round and every other one. */
const LEAGUE_FILE = [
  "Date,Time,Home Team,Away Team",
  ...Array.from({ length: 22 }, (_, roundIndex) => {
    const date = addDaysToDate("2027-01-16", roundIndex * 7);
    const teams = roundIndex % 2 === 0 ? "Millbrook,Northgate" : "Northgate,Millbrook";
    return `${date},10:30,${teams}\n${date},12:00,Oakfield,Elm Town`;
  }),
].join("\n");

/** Counts every tap, including those that focus a field or choose a file in the system's picker. */
class TapCounter {
  tapCount = 0;

  pressButton(name) {
    this.tapCount += 1;
    return pressButton(name);
  }

  pressTab(name) {
    this.tapCount += 1;
    return pressTab(name);
  }

  fillField(label, text) {
    this.tapCount += 1;
    return fillField(label, text);
  }

  chooseFile() {
    this.tapCount += 2;
    return pressButton("Choose file");
  }
}

test("a fresh install has 14 players and a season of fixtures within 15 taps", async () => {
  const { files, storage } = await renderApp();
  jest.mocked(getStringAsync).mockResolvedValue(CHAT_MESSAGE);
  files.setPickedFile("league.csv", LEAGUE_FILE);
  const tapCounter = new TapCounter();

  await tapCounter.pressButton("New team");
  await tapCounter.fillField("Name", "U12 A");
  await tapCounter.pressButton("Create team");
  await tapCounter.pressButton("Import list");
  await tapCounter.pressButton("Paste");
  await tapCounter.pressButton("Add 14 players");
  await tapCounter.pressButton(/Import fixtures/);
  await tapCounter.chooseFile();
  await tapCounter.pressButton("Millbrook");
  await tapCounter.pressButton("Add 22 matches");

  const { teams, matches } = await storage.readData();
  expect(Object.values(teams)[0].players).toHaveLength(14);
  expect(Object.values(matches)).toHaveLength(22);
  expect(tapCounter.tapCount).toBe(11);
});

test("an imported home match becomes a published notice within 8 taps", async () => {
  const { files, server, share, storage, restart } = await renderApp({
    url: "/teams/team-1/import-fixtures",
    teams: [buildTeam({ defaultKit: "Red home", defaultVenueId: "venue-1" })],
    venues: [buildVenue()],
  });
  files.setPickedFile("fixtures.csv", "Date,Time,Opponent,H/A\n16/01/2027,10:30,Rivals FC,H");
  await pressButton("Choose file");
  await pressButton("Add 1 match");
  await restart("/teams");
  const readMatch = async () => Object.values((await storage.readData()).matches)[0];
  const tapCounter = new TapCounter();

  await tapCounter.pressTab("Matches");
  await tapCounter.pressButton(/Rivals FC/);
  await tapCounter.pressButton("Start availability poll");
  const { poll } = await readMatch();
  for (const playerKey of Object.values(poll.playerKeys)) {
    await act(() => server.client.submitVote(poll.id, { playerKey, answer: "available" }));
  }
  await tapCounter.pressButton("Build call-up");
  await tapCounter.pressButton("Suggest");
  await tapCounter.pressButton("Preview");
  await tapCounter.pressButton("Publish and share");

  expect((await readMatch()).status).toBe("published");
  expect(share.sharedTexts[1]).toContain("Red home");
  expect(share.sharedTexts[1]).toContain("Riverside Park");
  expect(tapCounter.tapCount).toBe(7);
});
