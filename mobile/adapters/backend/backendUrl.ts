const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Positions and searches travel to this address, so a release insists on HTTPS. */
export function secureBackendUrl(setting: string | undefined): string {
  if (!setting)
    throw new Error('Set EXPO_PUBLIC_BACKEND_URL to the address of a Wide Berth backend.');
  const { protocol, hostname, href } = new URL(setting.trim());
  if (protocol !== 'https:' && !(protocol === 'http:' && LOOPBACK.includes(hostname))) {
    throw new Error(
      'EXPO_PUBLIC_BACKEND_URL must begin with https://, unless it is on this device.',
    );
  }
  return href.replace(/\/+$/, '');
}
