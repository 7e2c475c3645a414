import { Module } from '@nestjs/common';
import { VesselsModule } from '../vessels/vessels.module.js';
import { WakesController } from './wakes.controller.js';
import { WakesService } from './wakes.service.js';

@Module({ imports: [VesselsModule], controllers: [WakesController], providers: [WakesService] })
export class WakesModule {}
