const ADDRESS = /^(https?:\/\/)?([^\s/?#@:]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/i;
const LOCAL_HOST =
  /^(?:localhost|[^.]+|.+\.(?:local|lan)|(?:10|127|192\.168|172\.(?:1[6-9]|2\d|3[01]))(?:\.\d+)+)$/;

/**
 * The origin for an address as a person types or pastes it, or null. With no scheme given, only
 * a host on the local network gets plain http, since the password travels there.
 */
export function toServerUrl(typed: string): string | null {
  const [, scheme, host, port = ''] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (host === undefined) return null;
  return `${scheme ?? (LOCAL_HOST.test(host) ? 'http://' : 'https://')}${host}${port}`;
}
