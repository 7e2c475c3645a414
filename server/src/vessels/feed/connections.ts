import { createSocket } from 'node:dgram';
import { connect, isIPv6 } from 'node:net';
import { unescape } from 'node:querystring';
import split from 'split2';
import { WebSocket } from 'ws';
import { getErrorMessage } from '../../common/errors.js';
import { SECOND_MS } from '../../common/units.js';
import { createSubscription } from './aisstream.js';
import { MAX_LINE_LENGTH } from './nmea-decoder.js';
import type { SourceSettings } from './source-settings.js';

/** Absorbs the datagrams that arrive during a slow turn of the event loop. Linux caps it at `net.core.rmem_max`. */
const UDP_RECEIVE_BUFFER_BYTES = 4_000_000;
/** Discards an endless line as it arrives, in place of buffering it. */
const SPLIT_OPTIONS = { maxLength: MAX_LINE_LENGTH, skipOverflow: true };
const MAX_WEBSOCKET_MESSAGE_BYTES = 1_000_000;
const WEBSOCKET_HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;

export interface ConnectionHandlers {
  onOpen(): void;
  /** Receives whole lines, or one WebSocket message. `sender` separates the senders to a UDP port. */
  onText(text: string, sender?: string): void;
  /** Can be called more than once, also after `close`. */
  onClose(reason: string): void;
}

export interface Connection {
  close(): void;
}

export function openConnection({ url, format }: SourceSettings, handlers: ConnectionHandlers): Connection {
  const address = new URL(url);
  // URL keeps the brackets of an IPv6 address.
  const host = address.hostname.replaceAll(/[[\]]/g, '');
  if (address.protocol === 'tcp:') return connectTcp(host, Number(address.port), handlers);
  if (address.protocol === 'udp:') return listenUdp(host, Number(address.port), handlers);
  return connectWebSocket(address, format === 'aisstream', handlers);
}

function connectTcp(host: string, port: number, { onOpen, onText, onClose }: ConnectionHandlers): Connection {
  const socket = connect(port, host, onOpen);
  socket.on('error', (error) => onClose(getErrorMessage(error)));
  socket.on('close', () => onClose('closed by the peer'));
  socket.pipe(split(SPLIT_OPTIONS)).on('data', onText);
  socket.on('data', () => pauseForOneTurn(socket));
  return { close: () => socket.destroy() };
}

function listenUdp(host: string, port: number, { onOpen, onText, onClose }: ConnectionHandlers): Connection {
  const socket = createSocket({
    type: isIPv6(host) ? 'udp6' : 'udp4',
    recvBufferSize: UDP_RECEIVE_BUFFER_BYTES,
  });
  socket.on('error', (error) => onClose(getErrorMessage(error)));
  socket.on('message', (datagram, sender) => onText(datagram.toString(), `${sender.address}:${sender.port}`));
  socket.bind(port, host, onOpen);
  return { close: () => socket.close() };
}

function connectWebSocket(
  url: URL,
  isAisStream: boolean,
  { onOpen, onText, onClose }: ConnectionHandlers,
): Connection {
  const [username, password] = [unescape(url.username), unescape(url.password)];
  const socket = new WebSocket(url.origin + url.pathname + url.search, {
    auth: !isAisStream && (username || password) ? `${username}:${password}` : undefined,
    handshakeTimeout: WEBSOCKET_HANDSHAKE_TIMEOUT_MS,
    maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES,
  });
  socket.on('open', () => {
    if (isAisStream) socket.send(createSubscription(password || username));
    onOpen();
  });
  socket.on('message', (data) => {
    if (!socket.isPaused) pauseForOneTurn(socket);
    onText(data.toString());
  });
  socket.on('error', (error) => onClose(getErrorMessage(error)));
  socket.on('close', (code, reason) =>
    onClose(`closed by the peer with code ${code} ${reason.toString()}`.trim()),
  );
  return { close: () => socket.terminate() };
}

/** Node reads up to 2 MB from a busy socket in one turn of the event loop. Pausing lets requests in between chunks. */
function pauseForOneTurn(socket: { pause(): void; resume(): void }): void {
  socket.pause();
  setImmediate(() => socket.resume());
}
