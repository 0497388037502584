import { computeDistanceKm } from "./distance";

describe("computeDistanceKm", () => {
  test("measures London to Paris", () => {
    expect(
      computeDistanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }),
    ).toBeCloseTo(343.6, 1);
  });
});
