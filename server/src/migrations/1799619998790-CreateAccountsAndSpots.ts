import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccountsAndSpots1799619998790 implements MigrationInterface {
  name = 'CreateAccountsAndSpots1799619998790';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "handle" text NOT NULL,
                "normalized_handle" text NOT NULL,
                "password_hash" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "users_normalized_handle_key" ON "users" ("normalized_handle")
            WHERE deleted_at IS NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "installations" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "token_hash" text NOT NULL,
                "user_id" uuid,
                "session_token_hash" text,
                "last_seen_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_52a3407f26c8ca526da6eacc63c" UNIQUE ("token_hash"),
                CONSTRAINT "UQ_6c8e00a30137044053f53df685e" UNIQUE ("session_token_hash"),
                CONSTRAINT "PK_21c7fb94d81eca7a66e64bd2b7f" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0bec6a2d16417758d279840c74" ON "installations" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limit_counters" (
                "key" text NOT NULL,
                "request_count" integer NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_ad665f1998311a7bd0e8265365d" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "deleted_spots" (
                "user_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                CONSTRAINT "PK_cbc494f7ffd3a95aa95a5e6012c" PRIMARY KEY ("user_id", "client_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "spots" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "client_id" uuid NOT NULL,
                "user_id" uuid,
                "installation_id" uuid,
                "name" text NOT NULL,
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "source" text NOT NULL,
                "tide_station_id" text,
                "sort_order" integer NOT NULL,
                "correction" double precision NOT NULL,
                "filters" jsonb NOT NULL,
                CONSTRAINT "UQ_75668c85c5daf856d705cf0572d" UNIQUE ("installation_id", "client_id"),
                CONSTRAINT "UQ_f8b45bf379120d8061a89c51324" UNIQUE ("user_id", "client_id"),
                CONSTRAINT "spots_one_owner" CHECK ((user_id IS NULL) <> (installation_id IS NULL)),
                CONSTRAINT "PK_cc8c0341ef60619746e42815cf4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "installations"
            ADD CONSTRAINT "FK_0bec6a2d16417758d279840c749" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "deleted_spots"
            ADD CONSTRAINT "FK_cfd491481ffb11d53ab2fcdcd6b" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "spots"
            ADD CONSTRAINT "FK_2a347f188fdc48492a76a9a91ac" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "spots"
            ADD CONSTRAINT "FK_34ce5a05f8b39eef0e1a1d8b035" FOREIGN KEY ("installation_id") REFERENCES "installations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "spots" DROP CONSTRAINT "FK_34ce5a05f8b39eef0e1a1d8b035"
        `);
    await queryRunner.query(`
            ALTER TABLE "spots" DROP CONSTRAINT "FK_2a347f188fdc48492a76a9a91ac"
        `);
    await queryRunner.query(`
            ALTER TABLE "deleted_spots" DROP CONSTRAINT "FK_cfd491481ffb11d53ab2fcdcd6b"
        `);
    await queryRunner.query(`
            ALTER TABLE "installations" DROP CONSTRAINT "FK_0bec6a2d16417758d279840c749"
        `);
    await queryRunner.query(`
            DROP TABLE "spots"
        `);
    await queryRunner.query(`
            DROP TABLE "deleted_spots"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limit_counters"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0bec6a2d16417758d279840c74"
        `);
    await queryRunner.query(`
            DROP TABLE "installations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."users_normalized_handle_key"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
  }
}
