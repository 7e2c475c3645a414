import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAlerts1799620373900 implements MigrationInterface {
  name = 'CreateAlerts1799620373900';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "pending_receipts" (
                "id" text NOT NULL,
                "token" text NOT NULL,
                "sent_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_8522d1f683470c93aeee3964118" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d8df1317233de4288c24ea5d6e" ON "pending_receipts" ("sent_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "muted_ships" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid,
                "installation_id" uuid,
                "mmsi" integer NOT NULL,
                "name" text,
                CONSTRAINT "UQ_6fa002935296b9d7a90aae8e931" UNIQUE ("installation_id", "mmsi"),
                CONSTRAINT "UQ_d5d6b2a3b0e6d01500cc9c282cd" UNIQUE ("user_id", "mmsi"),
                CONSTRAINT "muted_ships_one_owner" CHECK ((user_id IS NULL) <> (installation_id IS NULL)),
                CONSTRAINT "PK_81c6750c1b67cda494d587ba0d4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "push_devices" (
                "installation_id" uuid NOT NULL,
                "token" text NOT NULL,
                "height_unit" text NOT NULL,
                "registered_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_f847e055cb2f1c758694dd9b480" UNIQUE ("token"),
                CONSTRAINT "PK_850af8ea783c5d3f521692c4e39" PRIMARY KEY ("installation_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "alert_records" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "spot_id" uuid NOT NULL,
                "mmsi" integer NOT NULL,
                "passage_id" uuid NOT NULL,
                "lead_min" smallint NOT NULL,
                "outcome" text NOT NULL,
                "decided_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "local_date" date NOT NULL,
                "prediction_id" uuid NOT NULL,
                "vessel_name" text,
                "arrival_time" TIMESTAMP WITH TIME ZONE NOT NULL,
                "quality" smallint NOT NULL,
                "height_m" double precision NOT NULL,
                CONSTRAINT "PK_6a0033d51f82d30693a41aef39c" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7575031dc7771cea50320fded9" ON "alert_records" ("decided_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_63425d922fe384383e642c27d2" ON "alert_records" ("spot_id", "local_date")
            WHERE outcome = 'sent'
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_1a52c6ec8565db08d3d902abd4" ON "alert_records" ("spot_id", "mmsi", "passage_id", "lead_min")
        `);
    await queryRunner.query(`
            CREATE TABLE "alert_rules" (
                "spot_id" uuid NOT NULL,
                "min_quality" smallint NOT NULL,
                "lead_mins" smallint array NOT NULL,
                "snooze_until" TIMESTAMP WITH TIME ZONE,
                "quiet_start" text,
                "quiet_end" text,
                "daily_limit" smallint NOT NULL,
                "time_zone" text NOT NULL,
                CONSTRAINT "PK_cdd1670ae7007f9282f6794ce77" PRIMARY KEY ("spot_id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "muted_ships"
            ADD CONSTRAINT "FK_f3378a16b3bba9582edefad9df2" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "muted_ships"
            ADD CONSTRAINT "FK_fa2dc9a99a82fd7ca71e8795c0a" FOREIGN KEY ("installation_id") REFERENCES "installations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "push_devices"
            ADD CONSTRAINT "FK_850af8ea783c5d3f521692c4e39" FOREIGN KEY ("installation_id") REFERENCES "installations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records"
            ADD CONSTRAINT "FK_e32064110994d8002091602e1c0" FOREIGN KEY ("spot_id") REFERENCES "spots"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_rules"
            ADD CONSTRAINT "FK_cdd1670ae7007f9282f6794ce77" FOREIGN KEY ("spot_id") REFERENCES "spots"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "alert_rules" DROP CONSTRAINT "FK_cdd1670ae7007f9282f6794ce77"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_records" DROP CONSTRAINT "FK_e32064110994d8002091602e1c0"
        `);
    await queryRunner.query(`
            ALTER TABLE "push_devices" DROP CONSTRAINT "FK_850af8ea783c5d3f521692c4e39"
        `);
    await queryRunner.query(`
            ALTER TABLE "muted_ships" DROP CONSTRAINT "FK_fa2dc9a99a82fd7ca71e8795c0a"
        `);
    await queryRunner.query(`
            ALTER TABLE "muted_ships" DROP CONSTRAINT "FK_f3378a16b3bba9582edefad9df2"
        `);
    await queryRunner.query(`
            DROP TABLE "alert_rules"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1a52c6ec8565db08d3d902abd4"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_63425d922fe384383e642c27d2"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7575031dc7771cea50320fded9"
        `);
    await queryRunner.query(`
            DROP TABLE "alert_records"
        `);
    await queryRunner.query(`
            DROP TABLE "push_devices"
        `);
    await queryRunner.query(`
            DROP TABLE "muted_ships"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d8df1317233de4288c24ea5d6e"
        `);
    await queryRunner.query(`
            DROP TABLE "pending_receipts"
        `);
  }
}
