const DEVELOPMENT_API_URL = 'http://localhost:4000';

/** Validates the API_URL environment variable at build time. */
export function resolveApiUrl(value: string | undefined, isRelease: boolean): URL {
  const text = value ?? DEVELOPMENT_API_URL;
  const url = URL.canParse(text) ? new URL(text) : null;
  if (isRelease && url?.protocol !== 'https:') {
    throw new Error(
      `A release build requires API_URL to be the https address of the server, received ${String(value)}`,
    );
  }
  if (url?.pathname !== '/') {
    throw new Error(`API_URL must be an origin such as https://floorsum.example, received ${text}`);
  }
  return url;
}
