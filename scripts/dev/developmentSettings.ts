export interface DevelopmentSettings {
  /** The Go server's listen address. */
  httpAddress: string;
  apiPort: string;
  /** The Go server's address from this computer. */
  apiUrl: string;
  metroPort: string;
  previewUrl: string;
}

/** Reads `HTTP_ADDRESS` and `METRO_PORT`, which let several checkouts run at once. */
export function readDevelopmentSettings(
  environment: Record<string, string | undefined>,
  isLan = false,
): DevelopmentSettings {
  const metroPort = environment.METRO_PORT ?? '8081';
  if (!/^\d+$/.test(metroPort)) {
    throw new RangeError(
      `METRO_PORT must be a port number, received "${metroPort}"`,
    );
  }
  const address = environment.HTTP_ADDRESS ?? '127.0.0.1:8080';
  const apiPort = /:(\d+)$/.exec(address)?.[1];
  if (!apiPort) {
    throw new RangeError(
      `HTTP_ADDRESS must have the form host:port, received "${address}"`,
    );
  }
  return {
    httpAddress: isLan ? `0.0.0.0:${apiPort}` : address,
    apiPort,
    apiUrl: `http://localhost:${apiPort}`,
    metroPort,
    previewUrl: `http://localhost:${metroPort}`,
  };
}
