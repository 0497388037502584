import { nativeCrypto } from "./crypto";

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: jest.requireActual("expo-crypto").CryptoDigestAlgorithm,
  getRandomValues: (bytes) => bytes.map((_byte, index) => index * 125 + 5),
  digestStringAsync: async (algorithm, text) =>
    require("node:crypto").createHash(algorithm).update(text).digest("hex"),
}));

describe("nativeCrypto", () => {
  test("encodes each random byte as two hex digits", () => {
    expect(nativeCrypto.createRandomHex(3)).toBe("0582ff");
  });

  test("computes SHA-256", async () => {
    expect(await nativeCrypto.computeSha256("abc")).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
    );
  });
});
