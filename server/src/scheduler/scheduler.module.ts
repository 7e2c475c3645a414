import { Global, Module } from '@nestjs/common';
import { LeaderElection } from './leader-election.js';
import { TaskScheduler } from './task-scheduler.js';

@Global()
@Module({ providers: [LeaderElection, TaskScheduler], exports: [LeaderElection, TaskScheduler] })
export class SchedulerModule {}
