import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_PART_COUNT = 4;

/** Returns the key of per-address limits: the IPv4 address, or the /64 prefix that one IPv6 subscriber controls. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return 'parts' in address ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':') : address.toString();
}
