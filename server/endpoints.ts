import { accountEndpoints } from './accounts/endpoints';
import { authEndpoints } from './auth/endpoints';
import { exportEndpoints } from './exports/endpoints';
import { fileEndpoints } from './files/endpoints';
import { flagEndpoints } from './flags/endpoints';
import { healthEndpoints } from './health/endpoints';
import type { Endpoint } from './http/endpoint';
import { importEndpoints } from './imports/endpoints';
import { itemEndpoints } from './items/endpoints';
import { kitEndpoints } from './kits/endpoints';
import { moderationEndpoints } from './moderation/endpoints';
import { noticeEndpoints } from './notices/endpoints';
import { photoReadingEndpoints } from './photo-readings/endpoints';
import { syncEndpoints } from './sync/endpoints';
import { threadEndpoints } from './threads/endpoints';
import { transferEndpoints } from './transfers/endpoints';

/** Express matches in order, so the most frequent requests come first. */
export const endpoints: Endpoint[] = [
  ...syncEndpoints,
  ...flagEndpoints,
  ...healthEndpoints,
  ...authEndpoints,
  ...accountEndpoints,
  ...itemEndpoints,
  ...kitEndpoints,
  ...fileEndpoints,
  ...threadEndpoints,
  ...moderationEndpoints,
  ...transferEndpoints,
  ...noticeEndpoints,
  ...importEndpoints,
  ...photoReadingEndpoints,
  ...exportEndpoints,
];
