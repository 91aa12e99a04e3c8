let sockets = [];

class FakeSocket {
  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(frame) {
    this.sentFrames.push(JSON.parse(frame));
  }

  close() {
    this.isClosed = true;
  }

  /** Acts as the server: accepts the connection and its token. */
  emitReady() {
    this.onopen();
    this.emitEvent({ type: 'ready' });
  }

  emitEvent(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }

  emitClose(code) {
    this.isClosed = true;
    this.onclose({ code });
  }
}

/** Replaces WebSocket with one that stays unconnected until the test acts as the server. */
export function installFakeSocket() {
  sockets = [];
  globalThis.WebSocket = FakeSocket;
}

/** Every socket that the test has opened, oldest first. */
export function listSockets() {
  return sockets;
}

export function getOpenSocket() {
  return sockets.findLast((socket) => !socket.isClosed);
}
