import type { ApiSchemas } from '../../libs/api/types';

const LOADING = 3;
const DONE = 4;

/** The part of XMLHttpRequest that react-native-sse uses, driven by the test as the server. */
export class FakeChatRequest {
  static readonly LOADING = LOADING;
  static readonly DONE = DONE;
  static sentRequests: FakeChatRequest[] = [];

  url = '';
  headers: Record<string, string> = {};
  body!: ApiSchemas['ChatRequest'];
  isAborted = false;
  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange = () => {};
  onerror = () => {};

  open(_method: string, url: string) {
    this.url = url;
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  send(body: string) {
    this.body = JSON.parse(body);
    FakeChatRequest.sentRequests.push(this);
  }

  abort() {
    this.isAborted = true;
  }

  writeBody(text: string, status = 200) {
    this.status = status;
    this.readyState = LOADING;
    this.responseText += text;
    this.onreadystatechange();
  }

  endBody() {
    this.readyState = DONE;
    this.onreadystatechange();
  }

  emitEvent(name: string, data: object = {}) {
    this.writeBody(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
  }

  finishReply(text: string, done: Partial<ApiSchemas['ChatDoneEvent']> = {}) {
    this.emitEvent('delta', { text });
    this.emitEvent('done', {
      safetyAction: 'answer',
      citations: [],
      relatedVerseRefs: [],
      remainingMessageCount: 4,
      isTruncated: false,
      ...done,
    });
    this.endBody();
  }

  sendError(status: number, code: ApiSchemas['ErrorCode']) {
    this.writeBody(JSON.stringify({ code, message: code }), status);
    this.endBody();
  }

  dropConnection() {
    this.status = 0;
    this.endBody();
    this.onerror();
  }
}

/** Replaces the global XMLHttpRequest, and returns the list to which each sent request is added. */
export function installFakeChatServer(): FakeChatRequest[] {
  FakeChatRequest.sentRequests = [];
  Object.assign(globalThis, { XMLHttpRequest: FakeChatRequest });
  return FakeChatRequest.sentRequests;
}
