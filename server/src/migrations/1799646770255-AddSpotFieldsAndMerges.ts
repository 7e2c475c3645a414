import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddSpotFieldsAndMerges1799646770255 implements MigrationInterface {
  name = 'AddSpotFieldsAndMerges1799646770255';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "deleted_spots"
            ADD "kept_client_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "spots"
            ADD "arrival_offset_minutes" double precision NOT NULL DEFAULT '0'
        `);
    await queryRunner.query(`
            ALTER TABLE "spots"
            ADD "travel_minutes" smallint
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "spots" DROP COLUMN "travel_minutes"
        `);
    await queryRunner.query(`
            ALTER TABLE "spots" DROP COLUMN "arrival_offset_minutes"
        `);
    await queryRunner.query(`
            ALTER TABLE "deleted_spots" DROP COLUMN "kept_client_id"
        `);
  }
}
