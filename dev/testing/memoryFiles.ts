import type { Files, StoredFile } from '../../libs/core/services';

export function createMemoryFiles(): Files {
  const files = new Map<string, StoredFile>();
  return {
    async download({ fileName, onProgress }) {
      const file = { fileName, sizeBytes: 1024, uri: `file:///${fileName}` };
      onProgress?.(1);
      files.set(fileName, file);
      return { status: 'downloaded', file };
    },
    list: async () => [...files.values()],
    async delete(fileName) {
      files.delete(fileName);
    },
  };
}
