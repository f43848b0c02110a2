import { networkInterfaces } from 'node:os';

/** Container bridges and VPN tunnels, which a phone on the same Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|u?tun|vboxnet|veth|virbr|vmnet|wg)/i;

/** Returns this computer's IPv4 address on the local network, without sending any packet. */
export function findLanAddress(interfaces = networkInterfaces()): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}
