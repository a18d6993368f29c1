import type { CacheTag } from './pagination';

const LIVE_TOPICS = ['orders', 'offers', 'finance_applications', 'messages', 'notifications'] satisfies CacheTag[];
const CLOSE_CODE_UNAUTHORIZED = 4401;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a heartbeat every 30 seconds, and a dropped mobile connection may never report a close.
const IDLE_TIMEOUT_MS = 75_000;

type ServerMessage = { type: 'ready' } | { type: 'heartbeat' } | { type: 'event'; topic: CacheTag; id: string };

type Options = {
  apiUrl: string;
  token: string;
  onInvalidate: (tags: CacheTag[]) => void;
  onUnauthorized: () => void;
};

/** Keeps a WebSocket open and reports the cache tags that go stale. Returns a function that disconnects. */
export function connectLiveUpdates({ apiUrl, token, onInvalidate, onUnauthorized }: Options): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connect() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => handleClose(code);
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function handleMessage(message: ServerMessage) {
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    if (message.type === 'event') onInvalidate([message.topic]);
    if (message.type === 'ready') {
      failureCount = 0;
      // The server does not replay the events from before this connection.
      onInvalidate(LIVE_TOPICS);
    }
  }

  function handleClose(code: number | undefined) {
    if (code !== CLOSE_CODE_UNAUTHORIZED) return scheduleReconnect();
    disconnect();
    onUnauthorized();
  }

  function scheduleReconnect() {
    disconnect();
    const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter spreads out the clients of a restarted server.
    restartTimer(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function disconnect() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  connect();
  return disconnect;
}
