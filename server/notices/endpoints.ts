import { noticeRoutes } from '@kitwarden/contract/routes/notices';
import { createEndpoint } from '../http/endpoint';
import { claimNotices } from './deliver-notices';

export const noticeEndpoints = [
  createEndpoint(noticeRoutes.claimNotices, claimNotices),
];
