import { MigrationInterface, QueryRunner } from 'typeorm';

export class MarkPossibleAlerts1799650821844 implements MigrationInterface {
  name = 'MarkPossibleAlerts1799650821844';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "alert_records"
            ADD "is_possible" boolean NOT NULL DEFAULT false
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "alert_records" DROP COLUMN "is_possible"
        `);
  }
}
