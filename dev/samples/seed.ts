import { randomUUID } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import { type Mailbox, readSignInCode } from '../mailbox';
import {
  SAMPLE_ACCOUNTS,
  type SampleAccount,
  type SampleItem,
} from './sample-accounts';
import { drawInvoice, drawPhoto } from './sample-pictures';

/** The accounts sign in and add their gear through the API, like any user. */
export async function seedSampleAccounts(
  apiUrl: string,
  mailbox: Mailbox,
): Promise<void> {
  for (const account of SAMPLE_ACCOUNTS) {
    const { email } = account;
    await axios.post(`${apiUrl}/auth/code`, { email }, { proxy: false });
    const session = await axios.post(
      `${apiUrl}/auth/session`,
      { email, code: readSignInCode(mailbox, email) },
      { proxy: false },
    );
    await seedAccount(apiUrl, session.data.token, account);
  }
}

export async function seedAccount(
  apiUrl: string,
  token: string,
  { alias, kitName, items }: SampleAccount,
): Promise<void> {
  const http = axios.create({
    baseURL: apiUrl,
    proxy: false,
    headers: { Authorization: `Bearer ${token}` },
  });
  await http.patch('/me', { alias });
  const kitItemIds: string[] = [];
  for (const item of items) {
    const itemId = await seedItem(http, item);
    if (item.isInKit) {
      kitItemIds.push(itemId);
    }
  }
  if (kitName) {
    await http.put(`/kits/${randomUUID()}`, {
      name: kitName,
      addItemIds: kitItemIds,
    });
  }
}

async function seedItem(
  http: AxiosInstance,
  {
    fields,
    photoBackgrounds = [],
    hasInvoice,
    service,
    loan,
    incident,
  }: SampleItem,
): Promise<string> {
  const itemId = randomUUID();
  const itemPath = `/items/${itemId}`;
  const uploadFile = (parts: object, bytes: Buffer): Promise<unknown> =>
    http.postForm(
      `${itemPath}/files`,
      axios.toFormData(
        { id: randomUUID(), ...parts, file: new Blob([bytes]) },
        new FormData(),
      ),
    );

  await http.put(itemPath, fields);
  for (const background of photoBackgrounds) {
    await uploadFile(
      { kind: 'photo' },
      await drawPhoto(fields.category, background),
    );
  }
  if (hasInvoice) {
    await uploadFile(
      { kind: 'document', type: 'invoice', title: 'Shop invoice' },
      await drawInvoice(fields),
    );
  }
  if (service) {
    await http.put(`${itemPath}/services/${randomUUID()}`, service);
  }
  if (loan) {
    await http.put(`${itemPath}/loans/${randomUUID()}`, loan);
  }
  if (incident) {
    await http.put(`/incidents/${randomUUID()}`, {
      ...incident,
      itemIds: [itemId],
    });
  }
  return itemId;
}
