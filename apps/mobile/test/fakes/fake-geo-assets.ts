import { readFileSync } from "node:fs";
import path from "node:path";

import { encodeVenueIndex } from "@squadsheet/domain";

import type { GeoAssetsAdapter } from "../../src/adapters/geo-types";

const LISTED_VENUES = [
  {
    name: "Wembley Stadium",
    address: "Wembley, London",
    coordinates: { lat: 51.556, lng: -0.2796 },
  },
  {
    name: "Riverside Ground",
    address: "Chester-le-Street",
    coordinates: { lat: 54.8496, lng: -1.5607 },
  },
  {
    name: "Riverside Stadium",
    address: "Middlesbrough",
    coordinates: { lat: 54.5783, lng: -1.2169 },
  },
].map((venue) => ({ ...venue, countryCode: "GB", source: "starter" }));

/** Serves the committed tiles and a list of three venues. */
export class FakeGeoAssets implements GeoAssetsAdapter {
  readCount = 0;
  isReadFailing = false;

  readVenueIndex = async () => {
    this.recordRead();
    return encodeVenueIndex(LISTED_VENUES);
  };

  readTilePack = async () => {
    this.recordRead();
    return readFileSync(path.join(__dirname, "../../assets/geo/tiles.db"));
  };

  private recordRead() {
    this.readCount += 1;
    if (this.isReadFailing) throw new Error("isReadFailing is true");
  }
}
