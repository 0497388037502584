import type { NetworkInterfaceInfo } from "node:os";

// Bridges of containers and virtual machines, and VPN tunnels, which a phone cannot reach.
const VIRTUAL_INTERFACE_NAME = /^(br-|bridge|docker|tailscale|u?tun|vbox|veth|virbr|vmnet|wg)/i;

export function findLanAddress(
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}
