interface SourceCredit {
  /** The publisher's own wording, which is not translated. */
  attribution: string;
  license: string;
  url: string;
  /** Whether the licence requires the app to offer the bundled list to its users. */
  isShareAlike: boolean;
}

/** Maps each value of the `source` column to its credit. The project's own rows need none. */
const SOURCE_CREDITS: Record<string, SourceCredit | null> = {
  starter: null,
  data_es: {
    attribution: "Data ES, Ministère chargé des Sports",
    license: "Licence Ouverte 2.0",
    url: "https://equipements.sports.gouv.fr",
    isShareAlike: false,
  },
  gaa: {
    attribution: "GAA Pitch Finder by Ryan McGuinness",
    license: "CC BY 4.0",
    url: "https://github.com/ryanmcg2203/gaapitchfinder",
    isShareAlike: false,
  },
  osm: {
    attribution: "© OpenStreetMap contributors",
    license: "ODbL 1.0",
    url: "https://www.openstreetmap.org/copyright",
    isShareAlike: true,
  },
  sport_england: {
    attribution: "Contains Data © Sport England",
    license: "CC BY 4.0",
    url: "https://www.activeplacespower.com",
    isShareAlike: false,
  },
  wikidata: {
    attribution: "Wikidata",
    license: "CC0 1.0",
    url: "https://www.wikidata.org",
    isShareAlike: false,
  },
};

/** A merged row joins its sources with "+". */
function splitSource(source: string): string[] {
  return source.split("+");
}

export function isKnownSource(source: string): boolean {
  return splitSource(source).every((key) => Object.hasOwn(SOURCE_CREDITS, key));
}

export function listCredits(sources: string[]): SourceCredit[] {
  return [...new Set(sources.flatMap(splitSource))]
    .toSorted()
    .flatMap((key) => SOURCE_CREDITS[key] ?? []);
}
