/** Replaces the global WebSocket. A test plays the server through the `simulate` methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) {
      throw new Error('get latest WebSocket: none was opened');
    }
    return socket;
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.isClosed = true;
  }

  simulateOpen(): void {
    this.onopen?.();
  }

  simulateMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  simulateClose(code = 1006): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}

export function installFakeWebSocket(): void {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}
