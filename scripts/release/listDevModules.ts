/**
 * Returns the entries of a source map's `sources` that lie in dev/, relative to `projectRoot`.
 * Throws when the entry module is absent, because an unknown path format would hide every match.
 */
export function listDevModules(
  sources: string[],
  projectRoot: string,
): string[] {
  const modulePaths = sources.map(source =>
    source.startsWith(`${projectRoot}/`)
      ? source.slice(projectRoot.length)
      : source,
  );
  if (!modulePaths.includes('/index.js')) {
    throw new Error(`source map does not list index.js of ${projectRoot}`);
  }
  return modulePaths.filter(modulePath => modulePath.startsWith('/dev/'));
}
