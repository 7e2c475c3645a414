import { createExpoPushSender } from './alerts/expo-push-sender.js';
import { SystemClock } from './common/clock.js';
import { exitWithError } from './common/errors.js';
import { createApp } from './create-app.js';
import { assertMigrated, runWithConnection } from './database/run-with-data-source.js';
import { JobRunner } from './scheduler/job-runner.js';
import { parseEnvironment, productionSettingsSchema } from './settings/settings.js';

/** With an empty host, Node listens on IPv4 and, where available, IPv6. Fastify's default is loopback only. */
const ALL_INTERFACES = '';

try {
  const settings = parseEnvironment(productionSettingsSchema, process.env);
  await runWithConnection(assertMigrated);
  const app = await createApp(settings, {
    clock: new SystemClock(),
    pushSender: createExpoPushSender(settings),
    receiptVerifier: null,
  });
  app.enableShutdownHooks();
  await app.listen(settings.PORT, ALL_INTERFACES);
  app.get(JobRunner).startJobs();
} catch (error) {
  exitWithError(error);
}
