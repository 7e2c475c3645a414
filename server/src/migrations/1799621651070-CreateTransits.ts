import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTransits1799621651070 implements MigrationInterface {
  name = 'CreateTransits1799621651070';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "transits" (
                "id" text NOT NULL,
                "mmsi" integer NOT NULL,
                "type" text NOT NULL,
                "length_m" double precision,
                "start_time" TIMESTAMP WITH TIME ZONE NOT NULL,
                "points" bytea NOT NULL,
                "saved_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "revision" bigint NOT NULL,
                CONSTRAINT "PK_1f75cb2d9a0c6f80d5183832009" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_0d9429d4b97edb6358c43a2df8" ON "transits" ("revision")
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0d9429d4b97edb6358c43a2df8"
        `);
    await queryRunner.query(`
            DROP TABLE "transits"
        `);
  }
}
