import { noticeRoutes } from '@kitwarden/contract/routes/notices';
import { createEndpoint } from '../http/endpoint';
import { acknowledgeNotices, claimNotices } from './deliver-notices';

export const noticeEndpoints = [
  createEndpoint(noticeRoutes.claimNotices, claimNotices),
  createEndpoint(noticeRoutes.acknowledgeNotices, (context, { body }) =>
    acknowledgeNotices(context, body.ids),
  ),
];
