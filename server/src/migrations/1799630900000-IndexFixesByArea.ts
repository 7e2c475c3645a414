import { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexFixesByArea1799630900000 implements MigrationInterface {
  name = 'IndexFixesByArea1799630900000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "vessel_fixes_by_area" ON "vessel_fixes" (floor("lat" * 10), "time", "lon")
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."vessel_fixes_by_area"
        `);
  }
}
