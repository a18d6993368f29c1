import { connectLiveUpdates } from './liveUpdates';

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();
  url: string;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }
}

function connect() {
  const callbacks = { onInvalidate: jest.fn(), onUnauthorized: jest.fn() };
  const disconnect = connectLiveUpdates({ apiUrl: 'https://api.example.com', token: 'token-1', ...callbacks });
  return { ...callbacks, disconnect };
}

const getLatestSocket = () => FakeWebSocket.instances.at(-1)!;
const receiveMessage = (message: object) => getLatestSocket().onmessage?.({ data: JSON.stringify(message) });
const closeSocket = (code = 1006) => getLatestSocket().onclose?.({ code });

/** Drops the connection and returns the milliseconds until the next attempt. */
function measureReconnectDelay() {
  const startTime = Date.now();
  closeSocket();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  FakeWebSocket.instances = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  jest.spyOn(globalThis, 'WebSocket').mockImplementation((url) => new FakeWebSocket(String(url)) as never);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('sends the token in the first message, not in the URL', () => {
  connect();

  getLatestSocket().onopen?.();

  expect(getLatestSocket().url).toBe('wss://api.example.com/events');
  expect(getLatestSocket().send).toHaveBeenCalledWith('{"token":"token-1"}');
});

test('invalidates the tag that an event names', () => {
  const { onInvalidate } = connect();

  receiveMessage({ type: 'event', topic: 'offers', id: 'offer-1' });

  expect(onInvalidate.mock.calls).toEqual([[['offers']]]);
});

test('invalidates every live tag once connected', () => {
  const { onInvalidate } = connect();

  receiveMessage({ type: 'ready' });

  expect(onInvalidate).toHaveBeenCalledWith(['orders', 'offers', 'finance_applications', 'messages', 'notifications']);
});

test('doubles the reconnect delay up to 30 seconds', () => {
  connect();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('resets the reconnect delay after a successful connection', () => {
  connect();
  measureReconnectDelay();

  receiveMessage({ type: 'ready' });

  expect(measureReconnectDelay()).toBe(1_000);
});

test('replaces a socket that stays silent for 75 seconds', () => {
  connect();
  receiveMessage({ type: 'heartbeat' });

  jest.advanceTimersByTime(76_000);

  expect(FakeWebSocket.instances.map((socket) => socket.close.mock.calls.length)).toEqual([1, 0]);
});

test('reports a revoked session and does not reconnect', () => {
  const { onUnauthorized } = connect();

  closeSocket(4401);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('disconnecting cancels a scheduled reconnect', () => {
  const { disconnect } = connect();
  closeSocket();

  disconnect();

  expect(jest.getTimerCount()).toBe(0);
});
