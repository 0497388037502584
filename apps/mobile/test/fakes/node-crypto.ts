import { createHash, randomBytes, randomUUID } from "node:crypto";

import type { CryptoAdapter } from "../../src/adapters/types";

export function computeSha256Sync(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}

export const nodeCrypto: CryptoAdapter = {
  createUuid: () => randomUUID(),
  createRandomHex: (byteCount) => randomBytes(byteCount).toString("hex"),
  computeSha256: async (text) => computeSha256Sync(text),
};
