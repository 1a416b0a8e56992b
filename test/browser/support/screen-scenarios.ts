import { itemRoutes } from '@kitwarden/contract/routes/items';
import { threadRoutes } from '@kitwarden/contract/routes/threads';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import {
  SAMPLE_ACCOUNTS,
  STOLEN_SERIAL,
} from '../../../dev/samples/sample-accounts';
import { seedAccount } from '../../../dev/samples/seed';
import { createItem, createPdf, syncAll } from '../../support/gear';
import { createUser, generateEmail, signIn } from '../../support/test-client';

const LONGEST_NAME =
  'Háromlábú szénszálas utazóállvány gömbfejjel és gyorscseretalppal, párnázott tok';
const SPREADSHEET =
  'Name;Serial;Brand;Price;Purchase date\nFlash;FL-2201;Godox;1.299;03/04/2024\nLight meter;;Sekonic;2.150;05/06/2024\n';

/** Gives an owner the sample gear, a conversation about it, and an incoming transfer. */
export async function seedScenarioData(server, ownerEmail = generateEmail()) {
  const [ownerSample, buyerSample] = SAMPLE_ACCOUNTS;
  const owner = await signIn(server, ownerEmail);
  const buyer = await createUser(server, buyerSample.alias);
  const { id } = await createItem(owner, {
    name: LONGEST_NAME,
    category: 'accessory',
  });
  for (const model of ['MK1', 'MK2', 'MK3', 'MK4', 'MK5']) {
    await owner.callRoute(itemRoutes.saveItem, {
      params: { id },
      body: { model },
    });
  }
  await seedAccount(server.url, owner.token, ownerSample);

  const { flag } = (await syncAll(owner)).items.find(item => item.flag);
  const text = 'Someone offered me this drone today. It has the orange tape.';
  const thread = await buyer.callRoute(threadRoutes.openThread, {
    body: { flagId: flag.id, text },
  });
  await owner.callRoute(threadRoutes.sendMessage, {
    params: { id: thread.id },
    body: { text: 'Thank you! Please don’t confront them. Where was the ad?' },
  });

  const offeredItem = await createItem(buyer, buyerSample.items[0].fields);
  const { code } = await buyer.callRoute(transferRoutes.createTransfer, {
    params: { id: offeredItem.id },
    body: { keepPrivate: true },
  });
  return { owner, buyer, transferCode: code, mailbox: server.mailbox };
}

/** Adds steps that open a screen or sheet, call `inspectScreen` with its name, and leave it again. */
export function createScreenVisitor(app, inspectScreen) {
  async function visitAndExit(locator, name, exitKey) {
    await locator.click();
    await inspectScreen(name);
    await app.tapButton(app.t(exitKey));
  }
  return {
    ...app,
    inspectScreen,
    visitSheet: (locator, name) => visitAndExit(locator, name, 'common.close'),
    visitScreen: (locator, name) => visitAndExit(locator, name, 'common.back'),
  };
}

async function visitFirstRun({ t, ...app }, { mailbox }) {
  await app.inspectScreen('sign-in');
  await app.visitScreen(app.getButton(t('privacy.title')), 'privacy');
  await app.fillFields({ [t('auth.email')]: 'newcomer@example.com' });
  await app.tapButton(t('auth.signInWithEmail'));
  await app.getField(t('auth.code')).waitFor();
  await app.inspectScreen('sign-in-code');
  await app.tapButton(t('auth.changeEmail'));
  await app.signIn(mailbox, generateEmail());
  await app.fillFields({ [t('auth.alias')]: 'Blue Hour' });
  await app.inspectScreen('alias');
  await app.tapButton(t('common.continue'));
  await app.getHeading(t('gear.emptyTitle')).waitFor();
  await app.inspectScreen('gear-empty');
  await app.openTab(t('tabs.inbox'));
  await app.inspectScreen('inbox-empty');
  await app.openTab(t('tabs.gear'));
  await app.tapButton(t('gear.addItem'));
  await app.tapButton(t('common.save'));
  await app.inspectScreen('editor-errors');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('gear.otherWaysToAdd'));
  await app.inspectScreen('add-menu');
  await app.tapRow(t('imports.title'));
  await app.inspectScreen('import');
  await app.pickFiles(t('imports.chooseFile'), {
    name: 'gear.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SPREADSHEET),
  });
  await app.getBlock(t('imports.columns')).waitFor();
  await app.inspectScreen('import-preview');
}

async function visitGearList({ t, ...app }, { mailbox, owner }) {
  await app.signIn(mailbox, owner.email);
  await app.getRow('Main body').waitFor();
  await app.inspectScreen('gear-list');
  await app.visitSheet(app.getButton(t('gear.sortAndFilter')), 'filter');
  await app.visitScreen(
    app.getRow(t('common.itemCount', { count: 7 })),
    'overview',
  );
  await app.searchGear('allvany');
  await app.tapRow(LONGEST_NAME);
  await app.inspectScreen('item-bare');
  await app.visitSheet(app.getButton(t('common.delete')), 'delete-item');
  await app.visitScreen(
    app.getRow(`${t('history.showAll')}: ${t('history.title')}`),
    'history',
  );
  await app.tapButton(t('common.back'));
  await app.tapButton(t('gear.clearSearch'));
  await app.tapChip('Wedding bag');
  await app.visitSheet(app.getRow(t('kits.actions')), 'kit-menu');
  await app.tapButton(t('gear.select'));
  await app.page.getByRole('checkbox').first().click();
  await app.inspectScreen('selection');
}

async function visitItem({ t, ...app }, { mailbox, owner }) {
  await app.signIn(mailbox, owner.email);
  await app.visitScreen(app.getRow('Mavic 3 Pro'), 'item-stolen');
  await app.tapRow('Main body');
  await app.inspectScreen('item');
  await app.visitScreen(
    app.getButton(t('files.photoNumber', { number: 1 })),
    'photo',
  );
  await app.visitSheet(app.getButton(t('item.actions.lend')), 'loan');
  await app.visitSheet(app.getButton(t('item.actions.report')), 'flag');
  await app.visitScreen(app.getRow('Shop invoice'), 'document');
  await app.tapButton(`${t('common.add')}: ${t('documents.title')}`);
  await app.pickFiles(t('files.fromFiles'), {
    name: 'Warranty card.pdf',
    mimeType: 'application/pdf',
    buffer: createPdf(),
  });
  await app.visitSheet(app.getField(t('fields.title')), 'new-document');
  await app.tapButton(t('common.discard'));
  await app.visitSheet(app.getRow('Sensor cleaning'), 'service');
  await app.visitSheet(app.getRow(t('kits.title')), 'kits');
  await app.visitSheet(app.getRow(t('exporting.proofPack')), 'proof-pack');
  await app.tapButton(t('common.edit'));
  await app.inspectScreen('editor');
  await app.visitSheet(app.getRow(t('fields.category')), 'picker');
  await app.visitSheet(app.getButton(t('scanner.scanBarcode')), 'scanner');
  await app.visitSheet(app.getRow(t('fields.purchaseDate')), 'calendar');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('transfer.title'));
  await app.inspectScreen('transfer');
  await app.tapButton(t('transfer.createCode'));
  await app.getButton(t('transfer.copyCode')).waitFor();
  await app.inspectScreen('transfer-code');
}

async function visitCheck({ t, ...app }, { mailbox, buyer }) {
  await app.signIn(mailbox, buyer.email);
  await app.openTab(t('tabs.check'));
  await app.inspectScreen('check');
  const serialsByName = {
    'check-flagged': STOLEN_SERIAL,
    'check-similar': STOLEN_SERIAL.replace('1', 'I'),
    'check-not-flagged': 'AB1234Y',
  };
  for (const [name, serial] of Object.entries(serialsByName)) {
    await app.fillFields({ [t('fields.serials')]: serial });
    await app.tapButton(t('check.submit'));
    await app.visitScreen(app.getHeading(t('check.resultTitle')), name);
  }
}

async function visitInboxAndSettings(
  { t, ...app },
  { mailbox, owner, transferCode },
) {
  await app.signIn(mailbox, owner.email);
  await app.openTab(t('tabs.inbox'));
  await app.inspectScreen('inbox');
  await app.tapRow('Night Owl');
  await app.inspectScreen('thread');
  await app.tapButton(t('common.options'));
  await app.visitSheet(
    app.getRow(t('moderation.thread.title')),
    'moderator-report',
  );
  await app.tapButton(t('common.back'));
  await app.openTab(t('tabs.settings'));
  await app.inspectScreen('settings');
  for (const name of ['archived', 'deleted', 'blocked']) {
    await app.visitScreen(app.getRow(t(`settings.${name}.title`)), name);
  }
  await app.visitSheet(
    app.getRow(t('settings.deleteAccount')),
    'delete-account',
  );
  await app.tapRow(t('transfer.receive'));
  await app.inspectScreen('transfer-accept');
  await app.fillFields({ [t('transfer.code')]: transferCode });
  await app.tapButton(t('common.continue'));
  await app.visitScreen(app.getText('Street camera'), 'transfer-summary');
}

async function visitOffline({ t, ...app }, { mailbox, owner }) {
  await app.signIn(mailbox, owner.email);
  await app.tapRow('RF 70–200');
  await app.inspectScreen('item-overdue');
  await app.goOffline();
  await app.tapButton(t('item.actions.returned'));
  await app.tapButton(t('common.back'));
  await app.inspectScreen('gear-offline');
  await app.openTab(t('tabs.settings'));
  await app.visitScreen(
    app.getRow(t('sync.unsentCount', { count: 1 })),
    'sync-queue',
  );
}

/** Together these show every screen. Each takes a visitor on a new device, and the result of `seedScenarioData`. */
export const SCREEN_SCENARIOS = {
  visitFirstRun,
  visitGearList,
  visitCheck,
  visitInboxAndSettings,
  visitOffline,
  visitItem,
};

/** Resolves when nothing on the screen is loading, closing or moving. */
export async function waitUntilSettled(page) {
  await page.waitForFunction(() => {
    const isLoading =
      document.querySelector('[aria-busy="true"], [role="progressbar"] svg') !==
        null || [...document.images].some(image => !image.complete);
    const markup = document.body.innerHTML;
    const stableFrameCount =
      !isLoading && markup === window.previousMarkup
        ? window.stableFrameCount + 1
        : 0;
    const isSettled =
      stableFrameCount >= 10 && document.fonts.status === 'loaded';
    Object.assign(window, {
      previousMarkup: markup,
      stableFrameCount: isSettled ? 0 : stableFrameCount,
    });
    return isSettled;
  });
}
