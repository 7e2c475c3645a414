import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { SystemClock } from '../src/common/clock.js';
import { settingsSchema } from '../src/settings/settings.js';

// Preview mode reads the controllers' metadata and instantiates nothing, so it needs no database.
const settings = settingsSchema.parse({
  DATABASE_URL: 'postgres://unused',
  VESSEL_FEED_URL: 'tcp://unused:1',
});
const appModule = AppModule.register(settings, {
  clock: new SystemClock(),
  pushSender: null,
  receiptVerifier: null,
});
const app = await NestFactory.create(appModule, new FastifyAdapter(), { preview: true, logger: ['error'] });
const config = new DocumentBuilder()
  .setTitle('Wakefront API')
  .setVersion('1.2.0')
  .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .build();
const document = SwaggerModule.createDocument(app, config);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
