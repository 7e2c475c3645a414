import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.js';
import { AccuracyModule } from '../accuracy/accuracy.module.js';
import { FerriesModule } from '../ferries/ferries.module.js';
import { RoutePredictionModule } from '../route-prediction/route-prediction.module.js';
import { SpotsModule } from '../spots/spots.module.js';
import { TidesModule } from '../tides/tides.module.js';
import { VesselsModule } from '../vessels/vessels.module.js';
import { ForecastController } from './forecast.controller.js';
import { ForecastRepository } from './forecast.repository.js';
import { ForecastService } from './forecast.service.js';
import { StoredPassageLog } from './passage-log.entity.js';
import { PassageStore } from './passage-store.js';
import { PinAdviceService } from './pin-advice.service.js';
import { PredictionsService } from './predictions.service.js';
import { RecentTrackStore } from './recent-track-store.js';
import { RecentWakesService } from './recent-wakes.service.js';
import { SailingForecaster } from './sailing-forecaster.js';
import { VesselForecaster } from './vessel-forecaster.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([StoredPassageLog]),
    AccountsModule,
    AccuracyModule,
    FerriesModule,
    RoutePredictionModule,
    SpotsModule,
    TidesModule,
    VesselsModule,
  ],
  controllers: [ForecastController],
  providers: [
    ForecastRepository,
    ForecastService,
    PassageStore,
    PinAdviceService,
    PredictionsService,
    RecentTrackStore,
    RecentWakesService,
    SailingForecaster,
    VesselForecaster,
  ],
  exports: [PredictionsService, ForecastService, PassageStore, RecentWakesService],
})
export class ForecastModule {}
