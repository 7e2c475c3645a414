import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateWind1799620450650 implements MigrationInterface {
  name = 'CreateWind1799620450650';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "buoys" (
                "id" text NOT NULL,
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "observed_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "speed_kn" double precision NOT NULL,
                "gust_kn" double precision,
                "direction_deg" double precision,
                CONSTRAINT "PK_026312537b77aa78e815ff62738" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "wind_points" (
                "id" text NOT NULL,
                "lat" double precision NOT NULL,
                "lon" double precision NOT NULL,
                "requested_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "attempted_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "fetched_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "models" jsonb NOT NULL,
                CONSTRAINT "PK_0646daec005069238da61dcd976" PRIMARY KEY ("id")
            )
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP TABLE "wind_points"
        `);
    await queryRunner.query(`
            DROP TABLE "buoys"
        `);
  }
}
