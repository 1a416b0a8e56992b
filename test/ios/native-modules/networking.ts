import { File } from 'node:buffer';
import { openAsBlob } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter } from 'react-native';

type FormPart = { fieldName: string } & (
  { string: string } | { uri: string; name: string; type: string }
);

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; formData?: FormPart[] };
}

// Captured before a test replaces these globals with React Native's.
const nodeFetch = fetch;
const NodeFormData = FormData;
const NodeHeaders = Headers;

let nextRequestId = 1;

async function createFormBody(parts: FormPart[]) {
  const form = new NodeFormData();
  for (const part of parts) {
    if ('uri' in part) {
      const content = await openAsBlob(fileURLToPath(part.uri));
      form.append(
        part.fieldName,
        new File([content], part.name, { type: part.type }),
      );
    } else {
      form.append(part.fieldName, part.string);
    }
  }
  return form;
}

async function forwardRequest(requestId: number, request: NativeRequest) {
  const { method, url, data } = request;
  const headers = new NodeHeaders(request.headers);
  if (data.formData) {
    // As on iOS, the multipart type with its boundary overrides the caller's.
    headers.delete('Content-Type');
  }
  const body = data.formData
    ? await createFormBody(data.formData)
    : data.string;
  const response = await nodeFetch(url, { method, headers, body });

  DeviceEventEmitter.emit('didReceiveNetworkResponse', [
    requestId,
    response.status,
    { 'Content-Type': response.headers.get('Content-Type') ?? '' },
    url,
  ]);
  DeviceEventEmitter.emit('didReceiveNetworkIncrementalData', [
    requestId,
    await response.text(),
  ]);
}

function completeRequest(requestId: number, errorMessage: string | null) {
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [
    requestId,
    errorMessage,
  ]);
}

/** The behaviour of RCTNetworking.mm for text responses, on Node's fetch. */
export const networkingModule = {
  sendRequest(request: NativeRequest, onCreated: (requestId: number) => void) {
    const requestId = nextRequestId++;
    onCreated(requestId);
    forwardRequest(requestId, request).then(
      () => completeRequest(requestId, null),
      error => completeRequest(requestId, String(error)),
    );
  },
};
