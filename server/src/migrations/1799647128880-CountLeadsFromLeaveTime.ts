import { MigrationInterface, QueryRunner } from 'typeorm';

export class CountLeadsFromLeaveTime1799647128880 implements MigrationInterface {
  name = 'CountLeadsFromLeaveTime1799647128880';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "alert_records"
            ADD "leave_time" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_rules"
            ADD "counts_from_leave_time" boolean NOT NULL DEFAULT false
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "alert_rules" DROP COLUMN "counts_from_leave_time"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records" DROP COLUMN "leave_time"
        `);
  }
}
