import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, since one client controls a whole /64. */
export function getClientNetwork(ipAddress: string | undefined): string {
  if (!ipAddress || !ipaddr.isValid(ipAddress)) return 'unknown';

  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
