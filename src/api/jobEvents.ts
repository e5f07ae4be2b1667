import { getWebSocketUrl } from './client';
import { getSessionToken } from './session';
import type { JobEvent } from './types';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 8_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export type JobEventListener = (event: JobEvent) => void;

const listeners = new Set<JobEventListener>();
let closeConnection: (() => void) | undefined;

/**
 * Passes the user's job events to `listener`, and returns the unsubscribe function. All listeners
 * share one WebSocket. Events sent while it is down are lost.
 */
export function subscribeToJobEvents(listener: JobEventListener): () => void {
  listeners.add(listener);
  closeConnection ??= openConnection();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      closeConnection?.();
      closeConnection = undefined;
    }
  };
}

/** Opens the WebSocket and reopens it with backoff when it drops. Returns its close function. */
function openConnection(): () => void {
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
        listeners.forEach((listener) => listener(message));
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
