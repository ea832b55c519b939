import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Account } from './account.entity.js';

@Entity('sessions')
export class Session {
  @PrimaryColumn({ name: 'token_hash', type: 'text', primaryKeyConstraintName: 'sessions_pkey' })
  tokenHash!: string;

  @Column({ name: 'account_id', type: 'uuid' })
  @ForeignKey(() => Account, { name: 'sessions_account_id_fkey', onDelete: 'CASCADE' })
  @Index('sessions_account_id_idx')
  accountId!: string;

  @Column({ name: 'expires_at', type: 'timestamptz' })
  @Index('sessions_expires_at_idx')
  expiresAt!: Date;
}
