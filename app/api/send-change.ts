import { fileRoutes } from '@kitwarden/contract/routes/files';
import { itemRoutes } from '@kitwarden/contract/routes/items';
import type { Change } from '../gear/change';
import type { ApiClient, CallOptions } from './api-client';

export function sendChange(
  api: ApiClient,
  change: Change,
  options: CallOptions,
): Promise<unknown> {
  const params = { id: 'kitId' in change ? change.kitId : change.itemId };
  switch (change.kind) {
    case 'createItem':
    case 'editItem':
      return api.callRoute(
        itemRoutes.saveItem,
        { params, body: change.fields },
        options,
      );
    case 'deleteItem':
      return api.callRoute(
        itemRoutes.deleteItem,
        { params, query: { unlessFlagged: String(!change.wasFlagged) } },
        options,
      );
    case 'addPhoto':
      return api.callRoute(
        fileRoutes.uploadFile,
        { params, body: { id: change.file.fileKey, kind: 'photo' } },
        options,
      );
    case 'addDocument':
      return api.callRoute(
        fileRoutes.uploadFile,
        {
          params,
          body: { id: change.file.fileKey, kind: 'document', ...change.fields },
        },
        options,
      );
    case 'editDocument':
      return api.callRoute(
        fileRoutes.updateDocument,
        { params: { ...params, fileKey: change.fileKey }, body: change.fields },
        options,
      );
    case 'setCoverPhoto':
      return api.callRoute(
        fileRoutes.setCoverPhoto,
        { params, body: { fileKey: change.fileKey } },
        options,
      );
    case 'deleteFile':
      return api.callRoute(
        fileRoutes.deleteFile,
        { params: { ...params, fileKey: change.fileKey } },
        options,
      );
    case 'createLoan':
    case 'editLoan':
      return api.callRoute(
        itemRoutes.saveLoan,
        { params: { ...params, loanId: change.loanId }, body: change.fields },
        options,
      );
    case 'createService':
    case 'editService':
      return api.callRoute(
        itemRoutes.saveService,
        {
          params: { ...params, serviceId: change.serviceId },
          body: change.fields,
        },
        options,
      );
    case 'deleteService':
      return api.callRoute(
        itemRoutes.deleteService,
        { params: { ...params, serviceId: change.serviceId } },
        options,
      );
    case 'saveKit':
      return api.callRoute(
        itemRoutes.saveKit,
        { params, body: change.fields },
        options,
      );
    case 'deleteKit':
      return api.callRoute(itemRoutes.deleteKit, { params }, options);
  }
}
