import { type MapColorScheme, type Tile, type TilePack } from "@squadsheet/domain";
import { type ReactElement, useMemo } from "react";
import { Image } from "react-native";

interface TileImageProps {
  tilePack: TilePack;
  colorScheme: MapColorScheme;
  tile: Tile;
  left: number;
  top: number;
  size: number;
}

function encodeDataUri(png: Uint8Array): string {
  return `data:image/png;base64,${btoa(Array.from(png, (byte) => String.fromCharCode(byte)).join(""))}`;
}

export function TileImage({
  tilePack,
  colorScheme,
  tile: { z, x, y },
  left,
  top,
  size,
}: TileImageProps): ReactElement {
  const source = useMemo(
    () => ({ uri: encodeDataUri(tilePack.readPng({ z, x, y }, colorScheme)) }),
    [tilePack, colorScheme, z, x, y],
  );
  // Whole points leave no seam between adjacent tiles.
  const frame = {
    left: Math.round(left),
    top: Math.round(top),
    width: Math.ceil(size),
    height: Math.ceil(size),
  };
  return (
    <Image
      aria-hidden
      source={source}
      fadeDuration={0}
      style={{ position: "absolute", ...frame }}
    />
  );
}
