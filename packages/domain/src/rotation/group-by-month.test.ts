import { buildPublishedMatch } from "../../test/factories";
import { groupMatchesByMonth } from "./group-by-month";

test("groups by local month, latest first", () => {
  const [october, earlyNovember, lateNovember] = [
    "2026-10-31T10:00:00+01:00",
    "2026-11-01T00:30:00+01:00",
    "2026-11-28T10:00:00+01:00",
  ].map((startsAt) => buildPublishedMatch({ startsAt }));

  expect(groupMatchesByMonth([earlyNovember, october, lateNovember])).toEqual([
    ["2026-11-01", [lateNovember, earlyNovember]],
    ["2026-10-01", [october]],
  ]);
});
