const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface SocketOptions {
  /** Called for every attempt. Null counts as a failed attempt. */
  loadUrl: () => Promise<string | null>;
  onOpen: () => void;
  onMessage: (data: string) => void;
}

/** Returns a delay from `minDelayMs` to twice that, so that phones do not all call the server at once. */
export function addJitter(minDelayMs: number): number {
  return minDelayMs * (1 + Math.random());
}

/** Keeps a WebSocket open, with exponential backoff, until the returned function is called. */
export function openReconnectingSocket({
  loadUrl,
  onOpen,
  onMessage,
}: SocketOptions): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_RECONNECT_DELAY_MS;
  let isClosed = false;

  function scheduleReconnect(): void {
    if (!isClosed) {
      timer = setTimeout(connectSocket, addJitter(delayMs));
      delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
    }
  }

  async function connectSocket(): Promise<void> {
    const url = await loadUrl();
    if (isClosed || url === null) {
      scheduleReconnect();
      return;
    }
    socket = new WebSocket(url);
    socket.onopen = () => {
      delayMs = FIRST_RECONNECT_DELAY_MS;
      onOpen();
    };
    socket.onmessage = ({ data }) => onMessage(data);
    socket.onclose = scheduleReconnect;
  }

  connectSocket();
  return () => {
    isClosed = true;
    clearTimeout(timer);
    socket?.close();
  };
}
