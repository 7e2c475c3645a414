import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { chunk, noop } from 'es-toolkit';
import { type WebSocket, WebSocketServer } from 'ws';

const HOST = '127.0.0.1';
/** Keeps a datagram inside one Ethernet frame. */
const DATAGRAM_LINE_COUNT = 12;
export const AISSTREAM_KEY = 'development-key';
export const STREAM_PROTOCOLS = ['tcp', 'udp', 'ws', 'aisstream'] as const;
export type StreamProtocol = (typeof STREAM_PROTOCOLS)[number];

/** The sending side of a stream source. */
export interface StreamServer {
  /** An entry for `VESSEL_FEED_URL`. */
  url: string;
  /** Always true for UDP, which has no connection. */
  hasClient(): boolean;
  /** Counts the connections since the start, closed ones included. */
  getConnectionCount(): number;
  /** Sends NMEA lines, or AISStream frames. */
  sendMessages(messages: string[]): void;
  close(): void;
}

export function getStreamUrl(protocol: StreamProtocol, port: number): string {
  return protocol === 'aisstream'
    ? `ws://:${AISSTREAM_KEY}@${HOST}:${port}/stream#format=aisstream`
    : `${protocol}://${HOST}:${port}`;
}

/** Port 0 selects a free one. */
export function startStreamServer(protocol: StreamProtocol, port = 0): Promise<StreamServer> {
  if (protocol === 'tcp') return startTcpServer(port);
  return protocol === 'udp' ? startUdpSender(port) : startWebSocketServer(protocol, port);
}

async function startTcpServer(port: number): Promise<StreamServer> {
  const clients = new Set<Socket>();
  let connectionCount = 0;
  const server = createServer((socket) => {
    connectionCount += 1;
    clients.add(
      socket
        .on('error', noop)
        .on('close', () => clients.delete(socket))
        .resume(),
    );
  });
  await once(server.listen(port, HOST), 'listening');
  return {
    url: getStreamUrl('tcp', (server.address() as AddressInfo).port),
    hasClient: () => clients.size > 0,
    getConnectionCount: () => connectionCount,
    sendMessages: (lines) => clients.forEach((socket) => socket.write(joinLines(lines))),
    close: () => {
      server.close();
      clients.forEach((socket) => socket.destroy());
    },
  };
}

async function startUdpSender(requestedPort: number): Promise<StreamServer> {
  const socket = createSocket('udp4');
  await once(socket.bind(0, HOST), 'listening');
  const port = requestedPort || (await findFreeUdpPort());
  return {
    url: getStreamUrl('udp', port),
    hasClient: () => true,
    getConnectionCount: () => 0,
    sendMessages: (lines) =>
      chunk(lines, DATAGRAM_LINE_COUNT).forEach((batch) => socket.send(joinLines(batch), port, HOST)),
    close: () => void socket.close(),
  };
}

async function startWebSocketServer(protocol: 'ws' | 'aisstream', port: number): Promise<StreamServer> {
  const server = new WebSocketServer({ host: HOST, port });
  const subscribers = new WeakSet<WebSocket>();
  let connectionCount = 0;
  server.on('connection', (socket) => {
    connectionCount += 1;
    socket.on('error', noop);
    if (protocol === 'ws') subscribers.add(socket);
    else
      socket.once('message', (data) => {
        const { APIKey: key } = JSON.parse(data.toString());
        if (key === AISSTREAM_KEY) subscribers.add(socket);
        else socket.send(JSON.stringify({ error: `API key ${key} is not valid` }), () => socket.close());
      });
  });
  await once(server, 'listening');
  const listClients = (): WebSocket[] => [...server.clients].filter((socket) => subscribers.has(socket));
  return {
    url: getStreamUrl(protocol, (server.address() as AddressInfo).port),
    hasClient: () => listClients().length > 0,
    getConnectionCount: () => connectionCount,
    sendMessages: (messages) =>
      listClients().forEach((socket) => messages.forEach((message) => socket.send(message))),
    close: () => {
      server.clients.forEach((socket) => socket.terminate());
      server.close();
    },
  };
}

async function findFreeUdpPort(): Promise<number> {
  const socket = createSocket('udp4');
  await once(socket.bind(0, HOST), 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

function joinLines(lines: string[]): string {
  return lines.map((line) => `${line}\r\n`).join('');
}
