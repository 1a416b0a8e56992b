import { fileRoutes } from '@kitwarden/contract/routes/files';
import { createEndpoint } from '../http/endpoint';
import {
  deleteFile,
  downloadFile,
  setCoverPhoto,
  updateDocument,
} from './item-files';
import { uploadFile } from './upload-file';

export const fileEndpoints = [
  createEndpoint(fileRoutes.uploadFile, (context, { params, body, file }) =>
    uploadFile(context, params.id, body, file),
  ),
  createEndpoint(fileRoutes.updateDocument, (context, { params, body }) =>
    updateDocument(context, params.id, params.fileKey, body),
  ),
  createEndpoint(fileRoutes.deleteFile, (context, { params }) =>
    deleteFile(context, params.id, params.fileKey),
  ),
  createEndpoint(fileRoutes.setCoverPhoto, (context, { params, body }) =>
    setCoverPhoto(context, params.id, body.fileKey),
  ),
  createEndpoint(fileRoutes.downloadFile, (context, { params }) =>
    downloadFile(context, params.fileKey, 'original'),
  ),
  createEndpoint(fileRoutes.downloadThumbnail, (context, { params }) =>
    downloadFile(context, params.fileKey, 'thumbnail'),
  ),
];
