import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTables1799452397825 implements MigrationInterface {
  name = 'CreateTables1799452397825';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "accounts" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "email" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "accounts_email_key" UNIQUE ("email"),
                CONSTRAINT "accounts_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "token_hash" text NOT NULL,
                "account_id" uuid NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "sessions_pkey" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "sessions_account_id_idx" ON "sessions" ("account_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "sessions_expires_at_idx" ON "sessions" ("expires_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "sign_in_codes" (
                "email_hash" text NOT NULL,
                "code_hash" text NOT NULL,
                "attempt_count" integer NOT NULL,
                "consumed" boolean NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "sign_in_codes_pkey" PRIMARY KEY ("email_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "sign_in_codes_expires_at_idx" ON "sign_in_codes" ("expires_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limits" (
                "key" character varying(255) NOT NULL,
                "points" integer NOT NULL DEFAULT '0',
                "expire" bigint,
                CONSTRAINT "rate_limits_pkey" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "shared_snapshots" (
                "share_id" text NOT NULL,
                "owner_id" uuid,
                "payload" json,
                "revoked" boolean NOT NULL DEFAULT false,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "shared_snapshots_payload_check" CHECK (revoked = (payload IS NULL)),
                CONSTRAINT "shared_snapshots_pkey" PRIMARY KEY ("share_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "shared_snapshots_owner_id_idx" ON "shared_snapshots" ("owner_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "sessions_account_id_fkey" FOREIGN KEY ("account_id") REFERENCES "accounts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "shared_snapshots"
            ADD CONSTRAINT "shared_snapshots_owner_id_fkey" FOREIGN KEY ("owner_id") REFERENCES "accounts"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "shared_snapshots" DROP CONSTRAINT "shared_snapshots_owner_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "sessions_account_id_fkey"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."shared_snapshots_owner_id_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "shared_snapshots"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limits"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."sign_in_codes_expires_at_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "sign_in_codes"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."sessions_expires_at_idx"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."sessions_account_id_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP TABLE "accounts"
        `);
  }
}
