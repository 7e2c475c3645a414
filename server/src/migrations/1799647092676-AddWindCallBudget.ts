import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddWindCallBudget1799647092676 implements MigrationInterface {
  name = 'AddWindCallBudget1799647092676';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "wind_call_counts" (
                "day" date NOT NULL,
                "purpose" text NOT NULL,
                "weighted_count" double precision NOT NULL,
                CONSTRAINT "PK_ecb0931eb897a165274791d7ec8" PRIMARY KEY ("day", "purpose")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "wind_points"
            ADD "is_covered" boolean NOT NULL DEFAULT true
        `);
    await queryRunner.query(`
            ALTER TABLE "wind_points"
            ADD "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now()
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "wind_points" DROP COLUMN "created_at"
        `);
    await queryRunner.query(`
            ALTER TABLE "wind_points" DROP COLUMN "is_covered"
        `);
    await queryRunner.query(`
            DROP TABLE "wind_call_counts"
        `);
  }
}
