import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { createEndpoint, createPublicEndpoint } from '../http/endpoint';
import { signOut, signOutOtherDevices } from './sessions';
import { sendSignInCode, signIn } from './sign-in';

export const authEndpoints = [
  createPublicEndpoint(accountRoutes.requestSignInCode, (context, { body }) =>
    sendSignInCode(context, body.email, body.language),
  ),
  createPublicEndpoint(accountRoutes.createSession, (context, { body }) =>
    signIn(context, body.email, body.code),
  ),
  createEndpoint(accountRoutes.deleteSession, signOut),
  createEndpoint(accountRoutes.deleteOtherSessions, signOutOtherDevices),
];
