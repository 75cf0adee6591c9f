import { networkInterfaces } from "node:os";

// Containers, virtual machines and VPNs, which a phone on the same Wi-Fi cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|u?tun|tailscale|wg)/i;

export function findLanAddress(interfaces = networkInterfaces()): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}
