import { moderationRoutes } from '@kitwarden/contract/routes/moderation';
import { createEndpoint } from '../http/endpoint';
import { reportFlag, reportThread } from './reports';

export const moderationEndpoints = [
  createEndpoint(moderationRoutes.reportThread, (context, { params, body }) =>
    reportThread(context, params.id, body.reason),
  ),
  createEndpoint(moderationRoutes.reportFlag, (context, { params, body }) =>
    reportFlag(context, params.id, body.reason),
  ),
];
