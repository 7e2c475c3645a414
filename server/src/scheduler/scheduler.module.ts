import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { JobRunner } from './job-runner.js';
import { LeaderElection } from './leader-election.js';

@Module({
  imports: [DiscoveryModule, ScheduleModule.forRoot()],
  providers: [JobRunner, LeaderElection],
  exports: [JobRunner, LeaderElection],
})
export class SchedulerModule {}
