import { getWebSocketUrl } from './client';
import { getSessionToken } from './session';
import type { JobEvent } from './types';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 8_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Opens a WebSocket that passes the user's job events to `onEvent`, and reopens it with backoff
 * when it drops. Events sent while it is closed are lost. Returns the function that closes it.
 */
export function openJobEvents(onEvent: (event: JobEvent) => void): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function openSocket(): void {
    socket = new WebSocket(getWebSocketUrl('/events'));
    socket.onopen = () => socket.send(JSON.stringify({ token: getSessionToken() }));
    socket.onmessage = ({ data }) => {
      const message: JobEvent | { type: 'connected' } = JSON.parse(data);
      if (message.type === 'connected') {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      } else {
        onEvent(message);
      }
    };
    socket.onclose = ({ code }) => {
      if (code !== UNAUTHORIZED_CLOSE_CODE) {
        // Jitter spreads the reconnections after a server restart.
        reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (1 + Math.random() / 2));
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      }
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
