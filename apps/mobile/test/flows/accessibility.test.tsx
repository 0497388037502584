import {
  buildCallUpDraft,
  buildMatch,
  buildPollingMatch,
  buildPublishedMatch,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";
import { isHiddenFromAccessibility } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { renderApp, screen, within } from "../harness";

const MIN_TOUCH_SIZE = 44;
const CONTROL_ROLE = /^(button|checkbox|link|radio|switch|tab)$/;

const URLS = [
  "/",
  "/matches/new",
  "/matches/draft",
  "/matches/polling",
  "/matches/polling/call-up",
  "/matches/polling/notice",
  "/matches/published",
  "/teams",
  "/teams/new",
  "/teams/team-1",
  "/teams/team-1/players/player-1",
  "/teams/team-1/import-roster",
  "/teams/team-1/import-fixtures",
  "/history",
  "/history/team-1/player-1",
  "/settings",
  "/venues",
  "/venues/venue-1",
];

/** Returns every pressable view that a screen reader can reach. */
async function renderControls(url) {
  const callUpDraft = buildCallUpDraft({ selectedPlayerIds: ["player-1"] });
  await renderApp({
    url,
    teams: [buildTeam()],
    venues: [buildVenue()],
    matches: [
      buildMatch({ id: "draft" }),
      buildPollingMatch({ id: "polling", venueId: "venue-1", callUpDraft }),
      buildPublishedMatch({
        id: "published",
        startsAt: "2027-01-02T10:30:00+01:00",
        poll: undefined,
      }),
    ],
  });
  return screen.root.findAll(
    (node) =>
      typeof node.type === "string" && node.props.onClick && !isHiddenFromAccessibility(node),
  );
}

function getControlName(control) {
  return (
    control.props.accessibilityLabel ?? within(control).queryAllByText(/./)[0]?.children.join("")
  );
}

function hasFullTouchSize(control) {
  const { minWidth, minHeight, flex } = StyleSheet.flatten(control.props.style);
  // A tab fills its share of the tab bar.
  return Math.min(minWidth, minHeight) >= MIN_TOUCH_SIZE || flex === 1;
}

describe.each(URLS)("%s", (url) => {
  test("gives every control a role and a name", async () => {
    const controls = await renderControls(url);

    const namedControls = screen.getAllByRole(CONTROL_ROLE, { name: /\S/ });
    const otherControls = controls.filter((control) => !namedControls.includes(control));
    expect(otherControls.map(getControlName)).toEqual([]);
  });

  test("makes every control at least 44 points wide and high", async () => {
    const controls = await renderControls(url);

    expect(controls).not.toHaveLength(0);
    expect(controls.filter((control) => !hasFullTouchSize(control)).map(getControlName)).toEqual(
      [],
    );
  });
});
