import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateVessels1799620219918 implements MigrationInterface {
  name = 'CreateVessels1799620219918';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "vessels" (
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "sog" real,
                "cog" real,
                "heading" real,
                "mmsi" integer NOT NULL,
                "time" TIMESTAMP WITH TIME ZONE NOT NULL,
                "name" text,
                "type" text NOT NULL,
                "length_m" real,
                "beam_m" real,
                "antenna_to_bow_m" real,
                "antenna_to_port_m" real,
                "serves_ferry_route" boolean NOT NULL DEFAULT false,
                "revision" BIGSERIAL NOT NULL,
                CONSTRAINT "PK_2ce283bfcc613c7a32d9d1341f3" PRIMARY KEY ("mmsi")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "vessel_fixes" (
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "sog" real,
                "cog" real,
                "heading" real,
                "mmsi" integer NOT NULL,
                "time" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_6be6d13dea3ce1105bbcb9839e5" PRIMARY KEY ("mmsi", "time")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_401be12396165904b41124465c" ON "vessel_fixes" ("time")
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_401be12396165904b41124465c"
        `);
    await queryRunner.query(`
            DROP TABLE "vessel_fixes"
        `);
    await queryRunner.query(`
            DROP TABLE "vessels"
        `);
  }
}
