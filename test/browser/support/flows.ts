import { extractText, getDocumentProxy } from 'unpdf';
import { createItem } from '../../support/gear';

export async function addItem(app, valuesByLabel) {
  await app.tapButton('Add item');
  await app.fillFields(valuesByLabel);
  await app.tapButton('Save');
}

export async function openEditor(app, itemName = 'Main body') {
  await app.tapRow(itemName);
  await app.tapButton(app.t('common.edit'));
}

export async function runCheck(app, serial, manufacturer = '') {
  await app.openTab('Check');
  await app.fillFields({ 'Serial number': serial, Manufacturer: manufacturer });
  await app.tapButton('Check serial');
}

export async function openThread(app, alias) {
  await app.openTab('Inbox');
  await app.tapRow(new RegExp(`^${alias}.*·`));
}

export async function writeMessage(app, text) {
  await app.fillFields({ Message: text });
  await app.tapButton('Send');
}

export async function openSetting(app, name) {
  await app.openTab('Settings');
  await app.tapRow(name);
}

/** Taps a button in the topmost sheet, when the screen beneath has one of the same name. */
export function tapInSheet(app, name) {
  return app.page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export function toPdfFile(buffer, name = 'Invoice.pdf') {
  return { name, mimeType: 'application/pdf', buffer };
}

export function toJpegFile(buffer) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export async function readPdfText({ buffer }) {
  const { text } = await extractText(
    await getDocumentProxy(new Uint8Array(buffer)),
    { mergePages: true },
  );
  return text.replace(/\s+/g, ' ');
}

export async function openNewItem(owner, openApp, options = {}) {
  const item = await createItem(owner);
  const app = await openApp(owner, options);
  await app.tapRow('Main body');
  return { item, app };
}
