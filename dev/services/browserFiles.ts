import type { Files, StoredFile } from '../../libs/core/services';

const CACHE_NAME = 'downloads';

async function readBody(
  response: Response,
  onProgress?: (fraction: number) => void,
): Promise<Blob> {
  const totalBytes = Number(response.headers.get('Content-Length'));
  let receivedBytes = 0;
  const progressCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller): void {
      receivedBytes += chunk.length;
      if (totalBytes > 0) {
        onProgress?.(receivedBytes / totalBytes);
      }
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(progressCounter), {
    headers: response.headers,
  }).blob();
}

/** Keeps downloads in the browser's Cache Storage, so they survive a reload and play offline. */
export function createBrowserFiles(): Files {
  const objectUrls = new Map<string, string>();

  function describeFile(fileName: string, blob: Blob): StoredFile {
    const uri = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
    objectUrls.set(fileName, uri);
    return { fileName, sizeBytes: blob.size, uri };
  }

  return {
    async download({ url, fileName, onProgress }) {
      const response = await fetch(url, { cache: 'no-store' });
      if (response.status !== 200) {
        return { status: 'httpError', statusCode: response.status };
      }
      const blob = await readBody(response, onProgress);
      const cache = await caches.open(CACHE_NAME);
      await cache.put(`/${fileName}`, new Response(blob));
      objectUrls.delete(fileName);
      return { status: 'downloaded', file: describeFile(fileName, blob) };
    },
    async list() {
      const cache = await caches.open(CACHE_NAME);
      const files = [];
      for (const request of await cache.keys()) {
        const response = await cache.match(request);
        if (response) {
          const fileName = new URL(request.url).pathname.slice(1);
          files.push(describeFile(fileName, await response.blob()));
        }
      }
      return files;
    },
    async delete(fileName) {
      const cache = await caches.open(CACHE_NAME);
      await cache.delete(`/${fileName}`);
      URL.revokeObjectURL(objectUrls.get(fileName) ?? '');
      objectUrls.delete(fileName);
    },
  };
}
