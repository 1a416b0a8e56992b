import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { createEndpoint } from '../http/endpoint';
import { deleteAccount } from './delete-account';
import { toUser, updateProfile } from './profile';

export const accountEndpoints = [
  createEndpoint(accountRoutes.getUser, async ({ user }) => toUser(user)),
  createEndpoint(accountRoutes.updateUser, (context, { body }) =>
    updateProfile(context, body),
  ),
  createEndpoint(accountRoutes.deleteUser, deleteAccount),
];
