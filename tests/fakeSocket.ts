type SocketEvent = { type: string; data: unknown };

/** Stands in for the global WebSocket. The methods after `close` act as the server's side. */
export class FakeSocket {
  static readonly OPEN = 1;

  readonly url: string;
  readonly sentEvents: SocketEvent[] = [];
  readyState = 0;
  answersPings = true;
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number; reason: string }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
  }

  get isOpen(): boolean {
    return this.readyState === FakeSocket.OPEN;
  }

  send(frame: string): void {
    const event: SocketEvent = JSON.parse(frame);
    this.sentEvents.push(event);
    if (event.type === 'ping' && this.answersPings) this.emitEvent('pong', { versions: {} });
  }

  close(): void {
    this.readyState = 3;
  }

  acceptConnection(): void {
    if (this.readyState !== 0) return;
    this.readyState = FakeSocket.OPEN;
    this.onopen?.();
  }

  emitEvent(type: string, data: unknown): void {
    this.onmessage?.({ data: JSON.stringify({ type, data }) });
  }

  dropConnection(code = 1006, reason = ''): void {
    this.close();
    this.onclose?.({ code, reason });
  }
}
