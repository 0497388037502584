import { encodeTilePack, listTiles, openTilePack } from "@squadsheet/domain";

import { createTileCache } from "./tile-cache";

const mockWriteFile = jest.fn();

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: jest.fn((parent, name) => ({ uri: `${parent}/${name}/`, create: jest.fn() })),
  File: jest.fn((directory, name) => ({
    size: 0,
    write: (bytes) => mockWriteFile(directory.uri + name, Buffer.from(bytes).toString()),
  })),
}));

const LONDON = { lat: 51.5074, lng: -0.1278 };

const TILE_PACK = openTilePack(
  encodeTilePack(
    { light: Buffer.from("light "), dark: Buffer.from("dark ") },
    [0, 1, 2, 3, 4, 5, 6].flatMap(listTiles).map(({ z, x, y }) => Buffer.from(`${z}/${x}/${y}`)),
  ),
);

beforeEach(() => mockWriteFile.mockReset());

describe("createTileCache", () => {
  test("writes a tile at the address that the template gives", () => {
    const cache = createTileCache(TILE_PACK, "dark");

    cache.unpackTiles(LONDON);

    const expectedUri = cache.urlTemplate
      .replace("{z}", "6")
      .replace("{x}", "31")
      .replace("{y}", "21");
    expect(mockWriteFile).toHaveBeenCalledWith(expectedUri, "dark 6/31/21");
  });

  test("leaves distant tiles packed", () => {
    createTileCache(TILE_PACK, "light").unpackTiles(LONDON);

    expect(mockWriteFile).not.toHaveBeenCalledWith(expect.any(String), "light 6/21/38");
  });

  test("writes each tile once", () => {
    const cache = createTileCache(TILE_PACK, "light");
    cache.unpackTiles(LONDON);
    mockWriteFile.mockClear();

    cache.unpackTiles(LONDON);

    expect(mockWriteFile).not.toHaveBeenCalled();
  });

  test("logs a failed write instead of throwing", () => {
    const warnSpy = jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    mockWriteFile.mockImplementation(() => {
      throw new Error("ENOSPC");
    });

    createTileCache(TILE_PACK, "light").unpackTiles(LONDON);

    expect(warnSpy).toHaveBeenCalledWith(
      expect.stringContaining("Writing tiles"),
      new Error("ENOSPC"),
    );
  });
});
