import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccuracyTotals1799647520008 implements MigrationInterface {
  name = 'CreateAccuracyTotals1799647520008';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "accuracy_totals" (
        "date" date NOT NULL,
        "region_id" text NOT NULL,
        "lead_min" integer NOT NULL,
        "forecast_count" integer NOT NULL,
        "accurate_count" integer NOT NULL,
        "unmarked_count" integer NOT NULL,
        "unmarked_true_count" integer NOT NULL,
        "pass_count" integer NOT NULL,
        "inside_window_count" integer NOT NULL,
        "inside_counts_by_scale" integer array NOT NULL,
        CONSTRAINT "PK_accuracy_totals" PRIMARY KEY ("date", "region_id", "lead_min")
      )
    `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "accuracy_totals"');
  }
}
