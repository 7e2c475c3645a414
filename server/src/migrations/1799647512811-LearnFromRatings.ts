import { MigrationInterface, QueryRunner } from 'typeorm';

export class LearnFromRatings1799647512811 implements MigrationInterface {
  name = 'LearnFromRatings1799647512811';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "tuning_resets" (
                "user_id" uuid NOT NULL,
                "spot_client_id" uuid NOT NULL,
                "field" text NOT NULL,
                "reset_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_5f583ecc68e669c58891d3e08ea" PRIMARY KEY ("user_id", "spot_client_id", "field")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings"
            ADD "tide_ft" real
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings"
            ADD "course_deg" real
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings"
            ADD "speed_kn" real
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings"
            ADD "vessel_type" text
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings"
            ADD "observed_offset_minutes" double precision
        `);
    await queryRunner.query(`
            ALTER TABLE "tuning_resets"
            ADD CONSTRAINT "FK_370338c516d5f7b734ac374e17f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "tuning_resets" DROP CONSTRAINT "FK_370338c516d5f7b734ac374e17f"
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings" DROP COLUMN "observed_offset_minutes"
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings" DROP COLUMN "vessel_type"
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings" DROP COLUMN "speed_kn"
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings" DROP COLUMN "course_deg"
        `);
    await queryRunner.query(`
            ALTER TABLE "ratings" DROP COLUMN "tide_ft"
        `);
    await queryRunner.query(`
            DROP TABLE "tuning_resets"
        `);
  }
}
