import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddVoyageDetailsToVessels1799646290913 implements MigrationInterface {
  name = 'AddVoyageDetailsToVessels1799646290913';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "vessels"
            ADD "ais_ship_type" smallint
        `);
    await queryRunner.query(`
            ALTER TABLE "vessels"
            ADD "draught_m" real
        `);
    await queryRunner.query(`
            ALTER TABLE "vessels"
            ADD "destination" text
        `);
    await queryRunner.query(`
            ALTER TABLE "vessels"
            ADD "navigational_status" smallint
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "vessels" DROP COLUMN "navigational_status"
        `);
    await queryRunner.query(`
            ALTER TABLE "vessels" DROP COLUMN "destination"
        `);
    await queryRunner.query(`
            ALTER TABLE "vessels" DROP COLUMN "draught_m"
        `);
    await queryRunner.query(`
            ALTER TABLE "vessels" DROP COLUMN "ais_ship_type"
        `);
  }
}
