import { z } from 'zod';

import { emailSchema } from '../values/contact';

export const SIGN_IN_CODE = { digitCount: 6, lifetimeMinutes: 10, maxAttempts: 5 } as const;

export interface User {
  id: string;
  email: string;
  notifyEmail: string;
  credits: number;
  createdAt: string;
}

export interface SignInResponse {
  token: string;
  user: User;
}

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digitCount}}$`), 'Enter the six-digit code');

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const userUpdateSchema = z.object({ notifyEmail: emailSchema });
