import { type DynamicModule, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from './accounts/accounts.module.js';
import { AccuracyModule } from './accuracy/accuracy.module.js';
import { type Adapters, AdaptersModule } from './adapters.module.js';
import { AlertsModule } from './alerts/alerts.module.js';
import { createConnectionOptions, SERVER_TIMEOUTS } from './database/connection-options.js';
import { FeedbackModule } from './feedback/feedback.module.js';
import { FerriesModule } from './ferries/ferries.module.js';
import { ForecastModule } from './forecast/forecast.module.js';
import { ForecastCycleModule } from './forecast-cycle/forecast-cycle.module.js';
import { GeographyModule } from './geography/geography.module.js';
import { HealthModule } from './health/health.module.js';
import { AdmissionGuard } from './http/admission.guard.js';
import { ErrorFilter } from './http/error.filter.js';
import { createValidationPipe } from './http/validation.pipe.js';
import { OnWaterModule } from './on-water/on-water.module.js';
import { PlacesModule } from './places/places.module.js';
import { RatingsModule } from './ratings/ratings.module.js';
import { RoutePredictionModule } from './route-prediction/route-prediction.module.js';
import { SchedulerModule } from './scheduler/scheduler.module.js';
import { SessionsModule } from './sessions/sessions.module.js';
import type { Settings } from './settings/settings.js';
import { SpotsModule } from './spots/spots.module.js';
import { StatusModule } from './status/status.module.js';
import { SubscriptionModule } from './subscription/subscription.module.js';
import { TidesModule } from './tides/tides.module.js';
import { UsageModule } from './usage/usage.module.js';
import { VesselsModule } from './vessels/vessels.module.js';
import { WakesModule } from './wakes/wakes.module.js';
import { WeeklyForecastModule } from './weekly-forecast/weekly-forecast.module.js';
import { WindModule } from './wind/wind.module.js';

@Module({
  imports: [
    AccountsModule,
    AccuracyModule,
    AlertsModule,
    FeedbackModule,
    FerriesModule,
    ForecastModule,
    ForecastCycleModule,
    GeographyModule,
    OnWaterModule,
    PlacesModule,
    RatingsModule,
    RoutePredictionModule,
    SessionsModule,
    SpotsModule,
    StatusModule,
    SubscriptionModule,
    TidesModule,
    UsageModule,
    VesselsModule,
    WakesModule,
    WeeklyForecastModule,
    WindModule,
    HealthModule,
    SchedulerModule,
  ],
  providers: [
    // The root module's guard runs before the token guard, so a rejected request costs no query.
    { provide: APP_GUARD, useClass: AdmissionGuard },
    { provide: APP_PIPE, useFactory: createValidationPipe },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {
  static register(settings: Settings, adapters: Adapters): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          skipProcessEnv: true,
          load: [() => settings],
        }),
        TypeOrmModule.forRoot({
          ...createConnectionOptions(settings.DATABASE_URL, SERVER_TIMEOUTS),
          autoLoadEntities: true,
          retryAttempts: 0,
        }),
        AdaptersModule.register(adapters),
      ],
    };
  }
}
