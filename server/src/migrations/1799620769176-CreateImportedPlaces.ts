import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateImportedPlaces1799620769176 implements MigrationInterface {
  name = 'CreateImportedPlaces1799620769176';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "imported_places" (
                "feature_id" integer NOT NULL,
                "name" text NOT NULL,
                "kind" text NOT NULL,
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "locality" text,
                "import_id" uuid NOT NULL,
                CONSTRAINT "PK_f663ddb46360cfbe1f7362073a1" PRIMARY KEY ("feature_id")
            )
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP TABLE "imported_places"
        `);
  }
}
