import { openTilePack, openVenueIndex, type TilePack, type VenueIndex } from "@squadsheet/domain";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAdapters } from "../../adapters/context";

// A bundled asset needs no connection and never changes. The cache frees it once it is unused.
const ASSET_QUERY_OPTIONS = { networkMode: "always", staleTime: Infinity, retry: false } as const;

export function useVenueIndex(): UseQueryResult<VenueIndex> {
  const { geoAssets } = useAdapters();
  return useQuery({
    ...ASSET_QUERY_OPTIONS,
    queryKey: ["geo", "venue-index"],
    queryFn: async () => openVenueIndex(await geoAssets.readVenueIndex()),
  });
}

export function useTilePack(): UseQueryResult<TilePack> {
  const { geoAssets } = useAdapters();
  return useQuery({
    ...ASSET_QUERY_OPTIONS,
    queryKey: ["geo", "tile-pack"],
    queryFn: async () => openTilePack(await geoAssets.readTilePack()),
  });
}
