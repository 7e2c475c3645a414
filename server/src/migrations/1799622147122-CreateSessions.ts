import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSessions1799622147122 implements MigrationInterface {
  name = 'CreateSessions1799622147122';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "state" text NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "is_public" boolean NOT NULL DEFAULT false,
                "is_hidden" boolean NOT NULL DEFAULT false,
                "is_archive_expired" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "track_batches" (
                "session_id" uuid NOT NULL,
                "batch_index" smallint NOT NULL,
                "fixes" jsonb NOT NULL,
                CONSTRAINT "PK_32b9d9183df8989bfaf02293e9d" PRIMARY KEY ("session_id", "batch_index")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "session_summaries" (
                "session_id" uuid NOT NULL,
                "audience" text NOT NULL,
                "started_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "ended_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "place_name" text,
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "duration_s" double precision NOT NULL,
                "distance_m" double precision NOT NULL,
                "average_kn" double precision NOT NULL,
                "top_kn" double precision NOT NULL,
                "on_wave_s" double precision NOT NULL,
                "lines" text array NOT NULL,
                "on_wave_lines" text array NOT NULL,
                "thumbnail_lines" text array NOT NULL,
                CONSTRAINT "PK_bc6e2cf66922afc6aa1839b1300" PRIMARY KEY ("session_id", "audience")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_be696d8e0aaa0d9f4d47d3f0be" ON "session_summaries" ("audience", "started_at", "session_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "wakes_met" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "session_id" uuid NOT NULL,
                "mmsi" integer NOT NULL,
                "vessel_name" text,
                "vessel_type" text NOT NULL,
                "time" TIMESTAMP WITH TIME ZONE NOT NULL,
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "height_m" double precision NOT NULL,
                "min_distance_m" double precision,
                "in_zone" boolean NOT NULL,
                "failure" text,
                "is_on_public_track" boolean NOT NULL,
                "rode_it" boolean NOT NULL DEFAULT false,
                "verified" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_401b8b61e7915f906fb3e474a1a" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_545077cc85e21a6554056df2ce" ON "wakes_met" ("session_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_42b91705044350374f384fbdce" ON "wakes_met" ("mmsi", "time")
            WHERE verified
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "track_batches"
            ADD CONSTRAINT "FK_378a3d58714bc5eaf61e127632f" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "session_summaries"
            ADD CONSTRAINT "FK_fe866dfd82f1a59ab3cf13a868e" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "wakes_met"
            ADD CONSTRAINT "FK_545077cc85e21a6554056df2cea" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "wakes_met" DROP CONSTRAINT "FK_545077cc85e21a6554056df2cea"
        `);
    await queryRunner.query(`
            ALTER TABLE "session_summaries" DROP CONSTRAINT "FK_fe866dfd82f1a59ab3cf13a868e"
        `);
    await queryRunner.query(`
            ALTER TABLE "track_batches" DROP CONSTRAINT "FK_378a3d58714bc5eaf61e127632f"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_42b91705044350374f384fbdce"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_545077cc85e21a6554056df2ce"
        `);
    await queryRunner.query(`
            DROP TABLE "wakes_met"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_be696d8e0aaa0d9f4d47d3f0be"
        `);
    await queryRunner.query(`
            DROP TABLE "session_summaries"
        `);
    await queryRunner.query(`
            DROP TABLE "track_batches"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
  }
}
