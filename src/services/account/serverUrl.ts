const ADDRESS = /^(https?:\/\/)?([^\s/\\?#@:[\]]+|\[[\da-f:]+\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/;
const LOCAL_NAME = /^(?:[^.[]+|.+\.(?:local|lan))$/;
const LOCAL_IPV4 = /^(?:10|127|192\.168|172\.(?:1[6-9]|2\d|3[01]))(?:\.\d+)+$/;
const LOCAL_IPV6 = /^\[(?:::1\]|f[cd][\da-f]{2}:|fe80:)/;
const HIGHEST_PORT = 65_535;

/**
 * The origin for an address as a person types or pastes it, or null. With no scheme given, only
 * a host on the local network gets plain http, since the password travels there.
 */
export function toServerUrl(typed: string): string | null {
  const [, typedScheme, host, typedPort] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (host === undefined) return null;
  const isLocal = [LOCAL_NAME, LOCAL_IPV4, LOCAL_IPV6].some((pattern) => pattern.test(host));
  const scheme = typedScheme ?? (isLocal ? 'http://' : 'https://');
  const usualPort = scheme === 'http://' ? 80 : 443;
  const port = Number(typedPort ?? usualPort);
  if (port < 1 || port > HIGHEST_PORT) return null;
  // The queue is stored under this text, so one server must have one spelling.
  return port === usualPort ? `${scheme}${host}` : `${scheme}${host}:${port}`;
}
