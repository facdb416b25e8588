/** Rejects a `fileName` that could leave `directory` or would need escaping in a `file:` URL. */
export function resolveFilePath(directory: string, fileName: string): string {
  if (!/^\w[\w.-]*$/.test(fileName)) {
    throw new RangeError(
      `fileName must consist of ASCII letters, digits, "_", "." and "-", received ${JSON.stringify(fileName)}`,
    );
  }
  return `${directory}/${fileName}`;
}
