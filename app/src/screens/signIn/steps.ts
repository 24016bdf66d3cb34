import { resetCodeSchema, resetPasswordSchema, signInSchema, signUpSchema } from '@photo-organizer/api';
import * as v from 'valibot';
import type { AuthService } from '../../ports/AuthService';

export type Values = Record<'email' | 'code' | 'password', string>;
export type StepName = 'signIn' | 'signUp' | 'askCode' | 'reset';

interface Step {
  title: string;
  intro: string;
  /** The fields that it shows, with the server's rules for them. */
  fields: Partial<Record<keyof Values, v.GenericSchema<string>>>;
  action: string;
  submit: (auth: AuthService, values: Values) => Promise<void>;
  /** Without one, the user is now signed in. */
  next?: StepName;
  links: { label: string; to: StepName }[];
}

const WHY =
  'An account only ties Premium to you, so that you can restore it. Your photos stay on this device.';

export const STEPS: Record<StepName, Step> = {
  signIn: {
    title: 'Sign in',
    intro: WHY,
    fields: signInSchema.entries,
    action: 'Sign in',
    submit: (auth, { email, password }) => auth.signIn(email, password),
    links: [
      { label: 'Create an account', to: 'signUp' },
      { label: 'Forgot password?', to: 'askCode' },
    ],
  },
  signUp: {
    title: 'Create an account',
    intro: WHY,
    fields: signUpSchema.entries,
    action: 'Create account',
    submit: (auth, { email, password }) => auth.signUp(email, password),
    links: [{ label: 'I have an account', to: 'signIn' }],
  },
  askCode: {
    title: 'Reset password',
    intro: "We'll email you a code to set a new password with.",
    fields: resetCodeSchema.entries,
    action: 'Send code',
    submit: (auth, { email }) => auth.sendResetCode(email),
    next: 'reset',
    links: [{ label: 'Back to sign in', to: 'signIn' }],
  },
  reset: {
    title: 'Reset password',
    intro: 'If this address has an account, a 6-digit code is on its way to it.',
    fields: resetPasswordSchema.entries,
    action: 'Set password',
    submit: (auth, { email, code, password }) => auth.resetPassword(email, code, password),
    links: [{ label: 'Ask for a new code', to: 'askCode' }],
  },
};

/** The steps share one form, so that what was typed carries over. A hidden field may hold anything. */
export function formSchema({ fields }: Step) {
  const { email = v.string(), code = v.string(), password = v.string() } = fields;
  return v.object({ email, code, password });
}
