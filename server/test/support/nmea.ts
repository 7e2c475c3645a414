import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import ggencoder from 'ggencoder';
import { onTestFinished } from 'vitest';

/** Completes `body`, the text between "!" and "*", with its checksum. */
export function createSentence(body: string) {
  const checksum = Buffer.from(body).reduce((sum, byte) => sum ^ byte, 0);
  return `!${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}`;
}

/** Encodes an AIS message with ggencoder's field names. The default is a position report in Puget Sound. */
export function encodeSentence(fields: Record<string, string | number> = {}) {
  const position = { aistype: 1, mmsi: 366000001, lat: 47.66, lon: -122.46, sog: 18, cog: 10, hdg: 11 };
  return new ggencoder.AisEncode({ ...position, ...fields }).nmea;
}

/** Starts a TCP server that plays an AIS receiver until the current test ends. */
export async function startNmeaServer() {
  const sockets: Socket[] = [];
  const server = createServer((socket) => sockets.push(socket.on('error', () => {}).resume()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });
  return {
    url: `tcp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Returns the connection with this index, counted from 0, once it has been made. */
    async waitForConnection(index = 0) {
      while (!sockets[index]) await once(server, 'connection');
      return sockets[index];
    },
  };
}
