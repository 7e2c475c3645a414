import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateReception1799647537759 implements MigrationInterface {
  name = 'CreateReception1799647537759';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "feed_sources" (
                "name" text NOT NULL,
                "heard_at" TIMESTAMP WITH TIME ZONE,
                "continuous_since" TIMESTAMP WITH TIME ZONE,
                "health" jsonb NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_b3fa5e23440f63e4758eb0e2deb" PRIMARY KEY ("name")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "heard_cells" (
                "source_name" text NOT NULL,
                "cell" integer NOT NULL,
                "heard_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "water_heard_at" TIMESTAMP WITH TIME ZONE,
                "buoy_heard_at" TIMESTAMP WITH TIME ZONE,
                "revision" BIGSERIAL NOT NULL,
                CONSTRAINT "PK_74a49492f5f3a63adf52709b56f" PRIMARY KEY ("source_name", "cell")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "heard_intervals" (
                "cell" integer NOT NULL,
                "started_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "ended_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_0d1a8683fe1bb7866667f01a638" PRIMARY KEY ("cell", "started_at")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d5f6a28b3ba2c41adc501558a7" ON "heard_intervals" ("ended_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "reception_recording" (
                "id" boolean NOT NULL DEFAULT true,
                "started_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_d10079fc3e8324107ba4c7337d6" PRIMARY KEY ("id")
            )
        `);
    // The last day's fixes show what the existing source hears. The first leader fills in its name.
    await queryRunner.query(`
            INSERT INTO "heard_cells" ("source_name", "cell", "heard_at", "water_heard_at")
            SELECT '', floor(("lat" + 90) / 0.03) * 8000 + floor(("lon" + 180) / 0.045), max("time"), max("time")
            FROM "vessel_fixes"
            WHERE "time" > (SELECT max("time") FROM "vessel_fixes") - interval '1 day'
            GROUP BY 2
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP TABLE "reception_recording"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d5f6a28b3ba2c41adc501558a7"
        `);
    await queryRunner.query(`
            DROP TABLE "heard_intervals"
        `);
    await queryRunner.query(`
            DROP TABLE "heard_cells"
        `);
    await queryRunner.query(`
            DROP TABLE "feed_sources"
        `);
  }
}
