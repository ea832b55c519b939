import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
  UpdateDateColumn,
  VersionColumn,
} from 'typeorm';
import { Account } from '../auth/account.entity.js';

@Entity('shared_snapshots')
@Check('shared_snapshots_payload_check', 'revoked = (payload IS NULL)')
export class SharedSnapshot {
  @PrimaryColumn({
    name: 'share_id',
    type: 'text',
    primaryKeyConstraintName: 'shared_snapshots_pkey',
  })
  shareId!: string;

  /** Null once the account is deleted. */
  @Column({ name: 'owner_id', type: 'uuid', nullable: true })
  @ForeignKey(() => Account, { name: 'shared_snapshots_owner_id_fkey', onDelete: 'SET NULL' })
  @Index('shared_snapshots_owner_id_idx')
  ownerId!: string | null;

  /** Unlike jsonb, json is read back without re-serializing, and accepts escaped NUL and lone surrogates. */
  @Column({ type: 'json', nullable: true, select: false })
  payload!: object | null;

  @Column({ type: 'boolean', default: false })
  revoked!: boolean;

  @VersionColumn({ type: 'integer' })
  version!: number;

  @UpdateDateColumn({ name: 'updated_at', type: 'timestamptz' })
  updatedAt!: Date;
}

/** Revocation is permanent, so it also erases the payload. */
export const REVOKED_STATE = { revoked: true, payload: null } satisfies Partial<SharedSnapshot>;
