import { MigrationInterface, QueryRunner } from 'typeorm';

export class KeepAlertHistory1799646581393 implements MigrationInterface {
  name = 'KeepAlertHistory1799646581393';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "alert_records" DROP CONSTRAINT "FK_e32064110994d8002091602e1c0"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_63425d922fe384383e642c27d2"
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_receipts"
            ADD "delay_s" real NOT NULL DEFAULT '0'
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records"
            ADD "spot_client_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records"
            ADD "installation_ids" uuid array
        `);
    await queryRunner.query(`
            UPDATE "alert_records"
            SET "spot_client_id" = spots.client_id,
                "installation_ids" = ARRAY(
                    SELECT id FROM installations WHERE user_id = spots.user_id OR id = spots.installation_id)
            FROM spots WHERE spots.id = spot_id
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records"
            ALTER COLUMN "spot_client_id" SET NOT NULL,
            ALTER COLUMN "installation_ids" SET NOT NULL
        `);
    // A job now contains a list of pushes. The table exists only where a push gateway was configured.
    await queryRunner.query(`
            DO $$ BEGIN
                IF to_regclass('pgboss.job') IS NOT NULL THEN
                    UPDATE pgboss.job SET data = jsonb_build_object('pushes', jsonb_build_array(data))
                    WHERE name = 'alert-push' AND data ? 'alertId';
                END IF;
            END $$
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1a52c6ec8565db08d3d902abd4"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records"
            ALTER COLUMN "spot_id" DROP NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_319430a9f88afd26e47e3a4fae" ON "alert_records" ("spot_client_id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_1a52c6ec8565db08d3d902abd4" ON "alert_records" ("spot_id", "mmsi", "passage_id", "lead_min")
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records"
            ADD CONSTRAINT "FK_e32064110994d8002091602e1c0" FOREIGN KEY ("spot_id") REFERENCES "spots"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DELETE FROM "alert_records" WHERE "spot_id" IS NULL`);
    await queryRunner.query(`
            ALTER TABLE "alert_records" DROP CONSTRAINT "FK_e32064110994d8002091602e1c0"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1a52c6ec8565db08d3d902abd4"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_319430a9f88afd26e47e3a4fae"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records"
            ALTER COLUMN "spot_id"
            SET NOT NULL
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_1a52c6ec8565db08d3d902abd4" ON "alert_records" USING btree ("spot_id", "mmsi", "passage_id", "lead_min")
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records" DROP COLUMN "installation_ids"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records" DROP COLUMN "spot_client_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_receipts" DROP COLUMN "delay_s"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_63425d922fe384383e642c27d2" ON "alert_records" USING btree ("spot_id", "local_date")
            WHERE (outcome = 'sent'::text)
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records"
            ADD CONSTRAINT "FK_e32064110994d8002091602e1c0" FOREIGN KEY ("spot_id") REFERENCES "spots"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }
}
