import { Command } from 'commander';

export function createGrantPlanCommand(): Command {
  return new Command('grant-plan');
}
