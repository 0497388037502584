import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from "expo-crypto";

import type { CryptoAdapter } from "../types";

export const nativeCrypto: CryptoAdapter = {
  createUuid: () => randomUUID(),
  createRandomHex(byteCount) {
    const bytes = getRandomValues(new Uint8Array(byteCount));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
