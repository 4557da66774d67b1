import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Catalogue1799000000002 implements MigrationInterface {
  async up(_runner: QueryRunner): Promise<void> {}

  async down(_runner: QueryRunner): Promise<void> {}
}
