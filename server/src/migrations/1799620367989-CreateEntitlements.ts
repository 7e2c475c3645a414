import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateEntitlements1799620367989 implements MigrationInterface {
  name = 'CreateEntitlements1799620367989';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "entitlements" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid,
                "installation_id" uuid,
                "plan" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "receipt" text,
                "verify_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "UQ_30d2208c43f245217c03cb7ce31" UNIQUE ("user_id"),
                CONSTRAINT "UQ_de951843b0553a1384e8dc4420a" UNIQUE ("installation_id"),
                CONSTRAINT "entitlements_one_owner" CHECK ((user_id IS NULL) <> (installation_id IS NULL)),
                CONSTRAINT "PK_6a45cb6f5747d49365a879bffde" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5a2a6e556ebe3fc1d08c41d748" ON "entitlements" ("verify_at")
        `);
    await queryRunner.query(`
            ALTER TABLE "entitlements"
            ADD CONSTRAINT "FK_30d2208c43f245217c03cb7ce31" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "entitlements"
            ADD CONSTRAINT "FK_de951843b0553a1384e8dc4420a" FOREIGN KEY ("installation_id") REFERENCES "installations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "entitlements" DROP CONSTRAINT "FK_de951843b0553a1384e8dc4420a"
        `);
    await queryRunner.query(`
            ALTER TABLE "entitlements" DROP CONSTRAINT "FK_30d2208c43f245217c03cb7ce31"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5a2a6e556ebe3fc1d08c41d748"
        `);
    await queryRunner.query(`
            DROP TABLE "entitlements"
        `);
  }
}
