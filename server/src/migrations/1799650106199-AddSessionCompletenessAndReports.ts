import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddSessionCompletenessAndReports1799650106199 implements MigrationInterface {
  name = 'AddSessionCompletenessAndReports1799650106199';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "session_reports" (
                "session_id" uuid NOT NULL,
                "installation_id" uuid NOT NULL,
                "user_id" uuid,
                "reason" text NOT NULL,
                "reported_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_8e54068bde38c603786c1b86a1b" PRIMARY KEY ("session_id", "installation_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b2701ca2a33e9929a6e4bdb9b7" ON "session_reports" ("installation_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5d69af9f516933dc4cfb97684a" ON "session_reports" ("user_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD "completeness" jsonb
        `);
    await queryRunner.query(`
            ALTER TABLE "session_reports"
            ADD CONSTRAINT "FK_6e2eb8987d046b480923c178d33" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "session_reports"
            ADD CONSTRAINT "FK_b2701ca2a33e9929a6e4bdb9b74" FOREIGN KEY ("installation_id") REFERENCES "installations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "session_reports"
            ADD CONSTRAINT "FK_5d69af9f516933dc4cfb97684a2" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "session_reports" DROP CONSTRAINT "FK_5d69af9f516933dc4cfb97684a2"
        `);
    await queryRunner.query(`
            ALTER TABLE "session_reports" DROP CONSTRAINT "FK_b2701ca2a33e9929a6e4bdb9b74"
        `);
    await queryRunner.query(`
            ALTER TABLE "session_reports" DROP CONSTRAINT "FK_6e2eb8987d046b480923c178d33"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP COLUMN "completeness"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5d69af9f516933dc4cfb97684a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b2701ca2a33e9929a6e4bdb9b7"
        `);
    await queryRunner.query(`
            DROP TABLE "session_reports"
        `);
  }
}
