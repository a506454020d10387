import { z } from 'zod/v3';

/** Turns a typed address into a base URL: https is the default scheme, and there is no trailing slash. */
export function normalizeServerUrl(address: string): string {
  const url = address.trim().replace(/\/+$/, '');
  return url.includes('://') ? url.replace(/^https?/i, (scheme) => scheme.toLowerCase()) : `https://${url}`;
}

/** A release build accepts only https, and so only wss for the socket. */
export function isAllowedServerUrl(serverUrl: string): boolean {
  const schemePattern = __DEV__ ? /^https?:\/\// : /^https:\/\//;
  return z.string().url().regex(schemePattern).safeParse(serverUrl).success;
}

export function buildSocketUrl(serverUrl: string, token: string): string {
  return `${serverUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`;
}
