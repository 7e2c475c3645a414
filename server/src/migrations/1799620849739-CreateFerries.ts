import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateFerries1799620849739 implements MigrationInterface {
  name = 'CreateFerries1799620849739';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "ferry_timetables" (
                "agency_name" text NOT NULL,
                "checksum" text NOT NULL,
                "timetable" json NOT NULL,
                CONSTRAINT "PK_27f5141680fb6839512f3b49339" PRIMARY KEY ("agency_name")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sailing_assignments" (
                "sailing_id" text NOT NULL,
                "route_id" text NOT NULL,
                "mmsi" integer NOT NULL,
                "length_m" real,
                "assigned_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "is_under_way" boolean NOT NULL,
                CONSTRAINT "PK_1b08454adfb81667fb785143d96" PRIMARY KEY ("sailing_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e8712d2010dc2012ad1fccb69f" ON "sailing_assignments" ("assigned_at")
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e8712d2010dc2012ad1fccb69f"
        `);
    await queryRunner.query(`
            DROP TABLE "sailing_assignments"
        `);
    await queryRunner.query(`
            DROP TABLE "ferry_timetables"
        `);
  }
}
