import type { Coordinates } from "@squadsheet/domain";
import { useMutation, useQuery } from "@tanstack/react-query";

import { useAdapters } from "../../adapters/context";
import type { DevicePosition, LocationAdapter } from "../../adapters/geo-types";

const POSITION_TIMEOUT_MS = 15_000;

export type LocationFailure = "denied" | "disabled" | "unavailable" | "inaccurate";

interface LocationResult {
  coordinates?: Coordinates;
  failure?: LocationFailure;
}

export interface CurrentLocation extends LocationResult {
  /** False once the permission is denied. The location button is then hidden. */
  isAvailable: boolean;
  isLocating: boolean;
  requestLocation: () => void;
}

function getPositionWithTimeout(location: LocationAdapter): Promise<DevicePosition> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getPosition exceeded ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void location
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function locateDevice(
  location: LocationAdapter,
  maxErrorMeters: number,
): Promise<LocationResult> {
  if (!(await location.hasServicesEnabled())) return { failure: "disabled" };
  if (!(await location.requestPermission())) return { failure: "denied" };
  const { coordinates, accuracyMeters } = await getPositionWithTimeout(location);
  return accuracyMeters > maxErrorMeters ? { failure: "inaccurate" } : { coordinates };
}

/** Asks for the permission only in `requestLocation`, and refuses a position less accurate than `maxErrorMeters`. */
export function useCurrentLocation(
  onLocate: (coordinates: Coordinates) => void,
  maxErrorMeters = Infinity,
): CurrentLocation {
  const { location } = useAdapters();
  const { data: isDenied, refetch } = useQuery({
    queryKey: ["geo", "permission-denied"],
    queryFn: () => location.isPermissionDenied(),
    networkMode: "always",
  });
  const { data, isError, isPending, mutate } = useMutation({
    mutationFn: () => locateDevice(location, maxErrorMeters),
    onSettled: () => refetch(),
    networkMode: "always",
  });

  return {
    coordinates: data?.coordinates,
    failure: isError ? "unavailable" : data?.failure,
    isAvailable: isDenied === false,
    isLocating: isPending,
    requestLocation: () =>
      mutate(undefined, { onSuccess: ({ coordinates }) => coordinates && onLocate(coordinates) }),
  };
}
