export interface SignInCodeMessage {
  email: string;
  code: string;
  lifetimeMinutes: number;
}

export interface Mailer {
  /** Resolves once the message is accepted for delivery. */
  sendSignInCode(message: SignInCodeMessage): Promise<void>;
}
