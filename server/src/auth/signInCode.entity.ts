import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** The latest code sent to an email address. */
@Entity('sign_in_codes')
export class SignInCode {
  @PrimaryColumn({
    name: 'email_hash',
    type: 'text',
    primaryKeyConstraintName: 'sign_in_codes_pkey',
  })
  emailHash!: string;

  @Column({ name: 'code_hash', type: 'text', select: false })
  codeHash!: string;

  @Column({ name: 'attempt_count', type: 'integer' })
  attemptCount!: number;

  @Column({ type: 'boolean' })
  consumed!: boolean;

  @Column({ name: 'expires_at', type: 'timestamptz' })
  @Index('sign_in_codes_expires_at_idx')
  expiresAt!: Date;
}
