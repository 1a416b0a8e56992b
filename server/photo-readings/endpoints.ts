import { importRoutes } from '@kitwarden/contract/routes/imports';
import { createEndpoint } from '../http/endpoint';
import { readPhoto } from './read-photo';

export const photoReadingEndpoints = [
  createEndpoint(importRoutes.readPhoto, (_context, { file }) =>
    readPhoto(file),
  ),
];
