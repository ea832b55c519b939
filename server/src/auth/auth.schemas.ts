import { z } from 'zod';

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email()).meta({
  description: 'Trimmed and compared without regard to case.',
  example: 'name@example.com',
});

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .regex(/^\d{6}$/, 'Expected six digits')
      .meta({ example: '481052' }),
  })
  .meta({ id: 'VerifyRequest' });

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });

export type SessionToken = z.infer<typeof sessionTokenSchema>;
