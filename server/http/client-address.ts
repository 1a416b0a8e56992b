import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** An IPv4 address, or an IPv6 network: one subscriber controls a whole /64. */
export function getClientAddress(request: Request): string {
  const ip = request.ip ?? '';
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
