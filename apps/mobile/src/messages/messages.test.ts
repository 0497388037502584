import { toZonedTimestamp } from "@squadsheet/domain";
import {
  buildCallUp,
  buildPlayer,
  buildPoll,
  buildPollingMatch,
  buildPublishedMatch,
  buildTeam,
} from "@squadsheet/domain/factories";

import { buildNoticeMessage } from "./notice-message";
import { buildPollMessage } from "./poll-message";
import { renderMessage } from "./render-message";

const POLL_LINK = "https://polls.example/p/a1B2c3D4e5F6g7H8i9J0kL";

function renderNoticeLines({
  match = buildPublishedMatch(),
  team = buildTeam(),
  format = "plain",
  language = "en",
} = {}) {
  return renderMessage(buildNoticeMessage(match, team, language), format).split("\n");
}

function renderPollLines(match = buildPollingMatch()) {
  return renderMessage(buildPollMessage(match, buildTeam(), POLL_LINK, "en"), "whatsapp").split(
    "\n",
  );
}

describe("notice", () => {
  test("has bold marks and emoji in the WhatsApp format", () => {
    const callUp = buildCallUp({
      selectedPlayerIds: ["player-7", "player-1"],
      note: "Bring water.",
    });

    expect(
      renderNoticeLines({ match: buildPublishedMatch({ callUp }), format: "whatsapp" }),
    ).toEqual([
      "*CALL-UP · U12 A*",
      "vs Rivals FC (home)",
      "",
      "📅 Saturday 16 January",
      "⏰ Meet 09:45 · Kick-off 10:30",
      "📍 Riverside Park, Mill Lane",
      "https://www.google.com/maps/search/?api=1&query=51.5549%2C-0.0218",
      "👕 Kit: Red home",
      "",
      "*Squad (2)*",
      "1. Player 1 (#1)",
      "2. Player 7 (#7)",
      "",
      "Bring water.",
    ]);
  });

  test("has no bold marks or emoji in the plain format", () => {
    expect(renderNoticeLines().slice(0, 4)).toEqual([
      "CALL-UP · U12 A",
      "vs Rivals FC (home)",
      "",
      "Saturday 16 January",
    ]);
  });

  test("lists a player without a shirt number by name alone", () => {
    const team = buildTeam({ players: [buildPlayer({ shirtNumber: undefined })] });

    expect(renderNoticeLines({ team })).toContain("1. Noah B.");
  });

  test.each(["<b>A & B's</b>", "{{teamName}}", "$t(notice.kit)", "$& $1"])(
    "keeps the team name %s as text",
    (name) => {
      expect(renderNoticeLines({ team: buildTeam({ name }) })[0]).toBe(`CALL-UP · ${name}`);
    },
  );

  test("omits bold marks that would pair with an asterisk in a name", () => {
    expect(
      renderNoticeLines({ team: buildTeam({ name: "All*Stars" }), format: "whatsapp" })[0],
    ).toBe("CALL-UP · All*Stars");
  });

  test.each(["2027-03-28", "2027-10-31"])("gives 10:00 for a Madrid match on %s", (date) => {
    const match = buildPublishedMatch({
      startsAt: toZonedTimestamp(date, "10:00", "Europe/Madrid"),
    });

    expect(renderNoticeLines({ match })).toContain("Meet 09:45 · Kick-off 10:00");
  });
});

describe("poll message", () => {
  test("has the link on a line of its own", () => {
    expect(renderPollLines()).toContain(POLL_LINK);
  });

  test("ends with the reply date when the poll has one", () => {
    const match = buildPollingMatch({ poll: buildPoll({ replyByDate: "2027-01-14" }) });

    expect(renderPollLines(match).at(-1)).toBe("⏳ Reply by Thursday 14 January");
  });
});

test.each([
  ["es", "CONVOCATORIA · U12 A", "Sábado, 16 de enero"],
  ["it", "CONVOCAZIONE · U12 A", "Sabato 16 gennaio"],
  ["fr", "CONVOCATION · U12 A", "Samedi 16 janvier"],
  ["de", "AUFGEBOT · U12 A", "Samstag, 16. Januar"],
  ["pt", "CONVOCATÓRIA · U12 A", "Sábado, 16 de janeiro"],
])("writes the notice's title and date in %s", (language, expectedTitle, expectedDate) => {
  expect(renderNoticeLines({ language })).toEqual(
    expect.arrayContaining([expectedTitle, expectedDate]),
  );
});
