import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateFerryRouteLengths1799647078930 implements MigrationInterface {
  name = 'CreateFerryRouteLengths1799647078930';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "ferry_route_lengths" (
                "route_id" text NOT NULL,
                "length_m" real NOT NULL,
                CONSTRAINT "PK_f011786f0ca495b80e083d71761" PRIMARY KEY ("route_id")
            )
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP TABLE "ferry_route_lengths"
        `);
  }
}
