import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePassageLogs1799620528221 implements MigrationInterface {
  name = 'CreatePassageLogs1799620528221';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "passage_logs" (
                "mmsi" integer NOT NULL,
                "passages" jsonb NOT NULL,
                "last_fix_time" TIMESTAMP WITH TIME ZONE NOT NULL,
                "saved_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_7e15c1760feae5650bd21c2279c" PRIMARY KEY ("mmsi")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_372a459866985cbb8c01eb7135" ON "passage_logs" ("saved_at")
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_372a459866985cbb8c01eb7135"
        `);
    await queryRunner.query(`
            DROP TABLE "passage_logs"
        `);
  }
}
