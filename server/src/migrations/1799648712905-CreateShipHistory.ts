import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateShipHistory1799648712905 implements MigrationInterface {
  name = 'CreateShipHistory1799648712905';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "history_tracks" (
                "id" text NOT NULL,
                "mmsi" integer NOT NULL,
                "type" text NOT NULL,
                "length_m" real,
                "beam_m" real,
                "draught_m" real,
                "start_time" TIMESTAMP WITH TIME ZONE NOT NULL,
                "points" bytea NOT NULL,
                "cells" integer array NOT NULL,
                "saved_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_c0a3af4e8f890b003788b415435" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_1b2abe227aff4bf811e52257b5" ON "history_tracks" ("saved_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "imported_periods" (
                "cell" integer NOT NULL,
                "start_time" TIMESTAMP WITH TIME ZONE NOT NULL,
                "end_time" TIMESTAMP WITH TIME ZONE NOT NULL,
                "saved_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_574d6805510f07aa5c827d02501" PRIMARY KEY ("cell", "start_time", "end_time")
            )
        `);
    await queryRunner.query(`CREATE INDEX "history_tracks_cells" ON "history_tracks" USING gin ("cells")`);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP TABLE "imported_periods"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1b2abe227aff4bf811e52257b5"
        `);
    await queryRunner.query(`
            DROP TABLE "history_tracks"
        `);
  }
}
