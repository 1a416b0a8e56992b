import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { createEndpoint } from '../http/endpoint';
import { cancelTransfer, createTransfer } from './offer-transfer';
import {
  acceptTransfer,
  declineTransfer,
  previewTransfer,
} from './receive-transfer';

export const transferEndpoints = [
  createEndpoint(transferRoutes.createTransfer, (context, { params, body }) =>
    createTransfer(context, params.id, body.keepPrivate),
  ),
  createEndpoint(transferRoutes.cancelTransfer, (context, { params }) =>
    cancelTransfer(context, params.id),
  ),
  createEndpoint(transferRoutes.previewTransfer, (context, { body }) =>
    previewTransfer(context, body.code),
  ),
  createEndpoint(transferRoutes.acceptTransfer, (context, { body }) =>
    acceptTransfer(context, body.code),
  ),
  createEndpoint(transferRoutes.declineTransfer, (context, { body }) =>
    declineTransfer(context, body.code),
  ),
];
