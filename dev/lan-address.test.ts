import assert from "node:assert/strict";
import { test } from "node:test";

import { findLanAddress } from "./lan-address";

const LOOPBACK = { family: "IPv4", address: "127.0.0.1", internal: true };

test("skips loopback, IPv6, container and VPN addresses", () => {
  const address = findLanAddress({
    lo: [LOOPBACK],
    docker0: [{ family: "IPv4", address: "172.17.0.1", internal: false }],
    utun3: [{ family: "IPv4", address: "10.8.0.2", internal: false }],
    en0: [
      { family: "IPv6", address: "fe80::1", internal: false },
      { family: "IPv4", address: "192.168.1.20", internal: false },
    ],
  });

  assert.equal(address, "192.168.1.20");
});

test("returns undefined without a network", () => {
  assert.equal(findLanAddress({ lo: [LOOPBACK] }), undefined);
});
