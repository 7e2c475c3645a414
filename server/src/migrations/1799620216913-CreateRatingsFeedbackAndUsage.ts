import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateRatingsFeedbackAndUsage1799620216913 implements MigrationInterface {
  name = 'CreateRatingsFeedbackAndUsage1799620216913';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "feedback" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid,
                "topic" text NOT NULL,
                "text" text NOT NULL,
                "lat" double precision,
                "lon" double precision,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_8389f9e087a57689cd5be8b2b13" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_121c67d42dd543cca0809f5990" ON "feedback" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "ratings" (
                "user_id" uuid NOT NULL,
                "prediction_id" uuid NOT NULL,
                "spot_client_id" uuid NOT NULL,
                "vessel_name" text,
                "arrival_time" TIMESTAMP WITH TIME ZONE NOT NULL,
                "height_m" double precision NOT NULL,
                "predicted_quality" smallint NOT NULL,
                "size" smallint NOT NULL,
                "shape" smallint NOT NULL,
                "length" smallint NOT NULL,
                "previous_correction" double precision NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_d733f54e7b7fcbd73c7d8df252d" PRIMARY KEY ("user_id", "prediction_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "usage_totals" (
                "date" date NOT NULL,
                "event" text NOT NULL,
                "event_count" bigint NOT NULL,
                CONSTRAINT "PK_75c891ae6070c9327eec44bb8a5" PRIMARY KEY ("date", "event")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "feedback"
            ADD CONSTRAINT "FK_121c67d42dd543cca0809f59901" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings"
            ADD CONSTRAINT "FK_f49ef8d0914a14decddbb170f2f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "ratings" DROP CONSTRAINT "FK_f49ef8d0914a14decddbb170f2f"
        `);
    await queryRunner.query(`
            ALTER TABLE "feedback" DROP CONSTRAINT "FK_121c67d42dd543cca0809f59901"
        `);
    await queryRunner.query(`
            DROP TABLE "usage_totals"
        `);
    await queryRunner.query(`
            DROP TABLE "ratings"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_121c67d42dd543cca0809f5990"
        `);
    await queryRunner.query(`
            DROP TABLE "feedback"
        `);
  }
}
