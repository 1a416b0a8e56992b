import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { createEndpoint } from '../http/endpoint';
import { checkSerial } from './check-serial';
import { recoverItems } from './end-flags';
import { getFlagActivity } from './flag-activity';
import { saveIncident } from './save-incident';

export const flagEndpoints = [
  createEndpoint(flagRoutes.checkSerial, (context, { query }) =>
    checkSerial(context, query),
  ),
  createEndpoint(flagRoutes.saveIncident, (context, { params, body }) =>
    saveIncident(context, params.id, body),
  ),
  createEndpoint(flagRoutes.recoverItem, (context, { params }) =>
    recoverItems(context, [params.id]),
  ),
  createEndpoint(flagRoutes.recoverItems, (context, { body }) =>
    recoverItems(context, body.itemIds),
  ),
  createEndpoint(flagRoutes.getFlagActivity, (context, { params }) =>
    getFlagActivity(context, params.id),
  ),
];
