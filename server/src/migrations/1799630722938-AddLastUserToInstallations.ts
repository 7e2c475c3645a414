import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddLastUserToInstallations1799630722938 implements MigrationInterface {
  name = 'AddLastUserToInstallations1799630722938';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "installations"
            ADD "last_user_id" uuid
        `);
    await queryRunner.query(`
            UPDATE "installations" SET "last_user_id" = "user_id" WHERE "user_id" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_64ef7050828210d19cbd3cf6cc" ON "installations" ("last_user_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "installations"
            ADD CONSTRAINT "FK_64ef7050828210d19cbd3cf6cc3" FOREIGN KEY ("last_user_id") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "installations" DROP CONSTRAINT "FK_64ef7050828210d19cbd3cf6cc3"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_64ef7050828210d19cbd3cf6cc"
        `);
    await queryRunner.query(`
            ALTER TABLE "installations" DROP COLUMN "last_user_id"
        `);
  }
}
