import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddHullToTransits1799647103367 implements MigrationInterface {
  name = 'AddHullToTransits1799647103367';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'ALTER TABLE "transits" ADD "beam_m" double precision, ADD "draught_m" double precision',
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE "transits" DROP COLUMN "draught_m", DROP COLUMN "beam_m"');
  }
}
