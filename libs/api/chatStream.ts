import EventSource from 'react-native-sse';
import { z } from 'zod';

import { INSTALL_ID_HEADER } from './installId';
import type { ApiSchemas } from './types';
import { REQUEST_TIMEOUT_MS } from './udayaApi';

const XHR_STATE_DONE = 4;

const deltaSchema = z.object({ text: z.string() });
const doneSchema = z.object({
  safetyAction: z.string(),
  citations: z.array(z.string()),
  remainingMessageCount: z.int().nullable(),
  isTruncated: z.boolean(),
});
const errorSchema = z.object({ code: z.string() });

/** `interrupted` means that the outcome is unknown: the server may have finished the reply. */
export type ChatErrorCode = ApiSchemas['ErrorCode'] | 'interrupted';

export type ChatResult =
  | ({ text: string } & z.infer<typeof doneSchema>)
  | { errorCode: ChatErrorCode };

interface ChatStreamOptions {
  apiBaseUrl: string;
  installId: string;
  request: ApiSchemas['ChatRequest'];
  /** Receives the whole text so far. */
  onText: (text: string) => void;
  signal: AbortSignal;
}

function parseJson<Value>(
  schema: z.ZodType<Value>,
  json: string | null,
): Value | null {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

/** Posts `request` to /chat once. Never rejects: every failure resolves to an `errorCode`. */
export function streamChatReply({
  apiBaseUrl,
  installId,
  request,
  onText,
  signal,
}: ChatStreamOptions): Promise<ChatResult> {
  return new Promise(resolve => {
    const source = new EventSource<'delta' | 'heartbeat' | 'done'>(
      `${apiBaseUrl}/chat`,
      {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          [INSTALL_ID_HEADER]: installId,
        },
        body: JSON.stringify(request),
        // By default the library posts again 5 s after any response.
        pollingInterval: 0,
        timeoutBeforeConnection: 0,
        lineEndingCharacter: '\n',
      },
    );
    let text = '';
    // The library's own timeout limits the total duration, and a stream that ends early emits no event.
    let idleTimer = setTimeout(interruptStream, REQUEST_TIMEOUT_MS);

    function finishStream(result: ChatResult): void {
      clearTimeout(idleTimer);
      source.removeAllEventListeners();
      source.close();
      resolve(result);
    }

    function interruptStream(): void {
      finishStream({ errorCode: 'interrupted' });
    }

    function restartIdleTimer(): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(interruptStream, REQUEST_TIMEOUT_MS);
    }

    signal.addEventListener('abort', interruptStream);
    source.addEventListener('heartbeat', restartIdleTimer);
    source.addEventListener('delta', ({ data }) => {
      const delta = parseJson(deltaSchema, data);
      if (!delta) {
        return interruptStream();
      }
      restartIdleTimer();
      text += delta.text;
      onText(text);
    });
    source.addEventListener('done', ({ data }) => {
      const done = parseJson(doneSchema, data);
      finishStream(done ? { text, ...done } : { errorCode: 'interrupted' });
    });
    // The server's `error` event, a non-2xx response and a network failure share this listener.
    source.addEventListener('error', event => {
      if (!('xhrStatus' in event)) {
        finishStream({ errorCode: 'unavailable' });
      } else if (event.xhrStatus < 400) {
        interruptStream();
      } else if (event.xhrState === XHR_STATE_DONE) {
        const code = parseJson(errorSchema, event.message)?.code;
        finishStream({ errorCode: (code ?? 'unavailable') as ChatErrorCode });
      }
    });
  });
}
