import express from 'express';
import { FakeWeatherSource } from '../../dev/weather/fake-weather-source.js';
import type { WindResponse } from '../../src/wind/wind.schemas.js';
import { startHttpServer } from './feed.js';
import { ManualClock } from './manual-clock.js';
import { startTestServer, type TestServer } from './test-server.js';

const WEST_POINT = { lat: 47.662, lon: -122.44 };

/** Starts a server whose real weather clients read the fake source, and imports the buoys once. */
export async function startServerWithWeather() {
  const clock = new ManualClock();
  const weather = new FakeWeatherSource(clock);
  const environment = weather.getEnvironment(await startHttpServer(express().use(weather.router)));
  const server = await startTestServer({ clock, environment });
  await server.advanceClock(0);
  return { ...server, weather };
}

export async function getWind({ http }: TestServer, coordinate = WEST_POINT): Promise<WindResponse> {
  return (await http.get('/wind').query(coordinate).expect(200)).body;
}
