import { z } from 'zod';
import type { Route } from '../route';
import {
  emailSchema,
  languageSchema,
  profileSchema,
  signInCodeSchema,
  userSchema,
} from '../users';

export const accountRoutes = {
  requestSignInCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a sign-in code',
    isPublic: true,
    body: z.object({
      email: emailSchema,
      language: languageSchema.default('en'),
    }),
  },
  createSession: {
    method: 'post',
    path: '/auth/session',
    summary: 'Exchange a sign-in code for a token, creating the user if needed',
    isPublic: true,
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ token: z.string(), user: userSchema }),
  },
  deleteSession: {
    method: 'delete',
    path: '/auth/session',
    summary: 'Revoke this token',
  },
  deleteOtherSessions: {
    method: 'delete',
    path: '/auth/other-sessions',
    summary: 'Revoke every other token of the user',
  },
  getUser: {
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user',
    response: userSchema,
  },
  updateUser: {
    method: 'patch',
    path: '/me',
    summary: 'Change the profile fields that are sent',
    body: profileSchema.partial(),
    response: userSchema,
  },
  deleteUser: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account with its data and files',
  },
} as const satisfies Record<string, Route>;
