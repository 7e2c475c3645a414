import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { onTestFinished } from 'vitest';
import { FakeWeatherSource } from '../../dev/weather/fake-weather-source.js';
import { ManualClock } from './manual-clock.js';
import { startTestServer } from './test-server.js';

/** Starts a server whose real weather clients read the fake source, and imports the buoys once. */
export async function startServerWithWeather() {
  const clock = new ManualClock();
  const weather = new FakeWeatherSource(clock);
  const listener = express().use(weather.router).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => {
    listener.closeAllConnections();
    listener.close();
  });
  const environment = weather.getEnvironment(`http://127.0.0.1:${(listener.address() as AddressInfo).port}`);
  const server = await startTestServer({ clock, environment });
  await server.advanceClock(0);
  return { ...server, weather };
}
