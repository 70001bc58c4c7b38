import { networkInterfaces } from 'node:os';

// Container bridges, virtual machines and VPN tunnels, which a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tailscale|wg)/i;

/** Returns this machine's IPv4 address on the local network, or `localhost` if it has none. */
export function getLanAddress(): string {
  const assignment = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, assignments]) => assignments ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return assignment?.address ?? 'localhost';
}
