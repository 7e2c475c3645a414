import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import express from 'express';
import type { Adapters } from '../src/adapters.module.js';
import { exitWithError } from '../src/common/errors.js';
import { createApp } from '../src/create-app.js';
import { JobRunner } from '../src/scheduler/job-runner.js';
import { type Environment, parseEnvironment, settingsSchema } from '../src/settings/settings.js';
import { AdjustableClock } from './adjustable-clock.js';
import { createControlServer } from './control-server.js';
import { dropDatabase, getDatabaseName, getDevDatabaseUrl, prepareDatabase } from './database.js';
import { JobDriver } from './job-driver.js';
import { readDevOptions } from './options.js';
import { createStandIns } from './stand-ins.js';

async function startDevServer(): Promise<void> {
  const devDatabaseName = getDatabaseName(getDevDatabaseUrl());
  const options = readDevOptions();
  const temporaryDatabaseName = options.DEV_TEMPORARY_DATABASE;
  if (temporaryDatabaseName) await dropDatabase(temporaryDatabaseName);
  const databaseUrl = await prepareDatabase(temporaryDatabaseName ?? devDatabaseName);

  const clock = new AdjustableClock(options.DEV_START_TIME ? Date.parse(options.DEV_START_TIME) : Date.now());
  const controlPort = options.PORT + 1;
  const controlUrl = `http://127.0.0.1:${controlPort}`;
  const standIns = createStandIns({
    clock,
    controlUrl,
    hasSampleData: options.DEV_SAMPLE_DATA,
    hasSampleHistory: options.DEV_SAMPLE_DATA && options.DEV_SAMPLE_HISTORY,
    getApp: () => app,
    runCycle,
  });

  const environment: Environment = {
    LOG_LEVEL: 'warn',
    VESSEL_FEED_URL: controlUrl,
    DATABASE_URL: databaseUrl,
  };
  const adapters: Adapters = { clock, pushSender: null, receiptVerifier: null };
  for (const standIn of standIns) {
    Object.assign(environment, standIn.environment);
    Object.assign(adapters, standIn.adapters);
  }
  const app: NestFastifyApplication = await createApp(
    parseEnvironment(settingsSchema, environment),
    adapters,
  );
  const jobRunner = app.get(JobRunner);
  const jobDriver = new JobDriver(app);
  let drivenRunCount = 0;

  /** A job that a timer started now would see the new time before the feed has been read. */
  async function runWithoutTimers(run: () => Promise<void>): Promise<void> {
    drivenRunCount += 1;
    jobRunner.stopTimers();
    await run();
    drivenRunCount -= 1;
    if (drivenRunCount === 0) jobRunner.startTimers();
  }

  function runCycle(): Promise<void> {
    return runWithoutTimers(() => jobDriver.runCycle());
  }

  async function advanceClock(durationMs: number): Promise<number> {
    clock.advanceTime(durationMs);
    await runWithoutTimers(() => jobDriver.runDueJobs());
    return clock.getTimeMs();
  }

  async function stopDevServer(): Promise<void> {
    await app.close();
    if (temporaryDatabaseName) await dropDatabase(temporaryDatabaseName);
    process.exit(0);
  }

  await once(createControlServer(standIns, advanceClock).listen(controlPort, '127.0.0.1'), 'listening');
  app.enableCors({ origin: options.DEV_PREVIEW_ORIGIN, methods: '*', maxAge: 600 });
  const devRoutes = express().use(express.json(), ...standIns.flatMap(({ appRouter }) => appRouter ?? []));
  // Called without `next`, Express responds to an unknown path itself. Fastify would wait for a consumed body.
  app.use('/dev', (request: IncomingMessage, response: ServerResponse) => devRoutes(request, response));
  await app.init();
  const seedLines: string[] = [];
  for (const standIn of standIns) seedLines.push(...((await standIn.seedData?.()) ?? []));
  await advanceClock(0);
  await app.listen(options.PORT, options.DEV_API_HOST);

  // Ctrl-C and the parent's own signal can both arrive, so the listeners stay registered.
  void new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('disconnect', resolve);
  }).then(stopDevServer);
  const summary = [`API: http://127.0.0.1:${options.PORT}`, `Dev controls: ${controlUrl}`, ...seedLines].join(
    '\n',
  );
  if (process.send) process.send(summary);
  else console.log(summary);
}

await startDevServer().catch(exitWithError);
