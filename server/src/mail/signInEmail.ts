import { templates } from '../templates.js';
import type { SignInCodeMessage } from './mailer.js';

export function renderSignInEmail({ code, lifetimeMinutes }: SignInCodeMessage) {
  const subject = `${code} is your Floorsum code`;
  const instruction = `Enter this code in Floorsum to sign in. It works once, for ${lifetimeMinutes} minutes.`;
  const footnote = 'If you didn’t ask for it, you can ignore this email.';

  return {
    subject,
    text: `Your Floorsum code is ${code}\n\n${instruction}\n\n${footnote}\n`,
    html: templates.render('emails/signInCode', { subject, code, instruction, footnote }),
  };
}
