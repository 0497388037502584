import { buildMatch, buildPollingMatch, buildPublishedMatch } from "@squadsheet/domain/factories";

import { createStoreWith } from "../../../test/contract/store-harness";

test.each([
  ["draft", "cancelled", buildMatch()],
  ["polling", "cancelled", buildPollingMatch()],
  ["published", "published", buildPublishedMatch()],
])("cancelling a %s match leaves it %s", async (_, expectedStatus, match) => {
  const { actions, getState } = await createStoreWith({ matches: [match] });

  actions.cancelMatch("match-1");

  expect(getState().matches["match-1"].status).toBe(expectedStatus);
});

test("adds no match when one has an unknown team", async () => {
  const { actions, getState } = await createStoreWith();

  expect(() =>
    actions.addMatches([buildMatch(), buildMatch({ id: "match-2", teamId: "team-9" })]),
  ).toThrow("unknown teamId team-9");
  expect(getState().matches).toEqual({});
});

test("refuses a change that the next start-up could not read", async () => {
  const { actions, getState } = await createStoreWith({ matches: [buildMatch()] });

  expect(() =>
    actions.updateMatch("match-1", (match) => ({ ...match, startsAt: "Saturday" })),
  ).toThrow("Invalid record matches/match-1");
  expect(getState().matches).toEqual({ "match-1": buildMatch() });
});

test("does not recreate a deleted match on update", async () => {
  const { actions, getState } = await createStoreWith();

  actions.updateMatch("match-1", () => buildMatch());

  expect(getState().matches).toEqual({});
});
