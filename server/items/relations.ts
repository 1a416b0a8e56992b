import { relations } from 'drizzle-orm';
import { files } from '../files/tables';
import { flags, incidents } from '../flags/tables';
import { kitMembers } from '../kits/tables';
import { transfers } from '../transfers/tables';
import { historyEvents, items, loans, serviceEntries } from './tables';

const childTables = {
  files,
  serviceEntries,
  loans,
  historyEvents,
  flags,
  transfers,
  kitMembers,
};

const parentRelations = Object.entries(childTables).map(([name, table]) => [
  `${name}Item`,
  relations(table, ({ one }) => ({
    item: one(items, { fields: [table.itemId], references: [items.id] }),
  })),
]);

/** The schema of Drizzle's relational query, with which `loadItems` reads whole records. */
export const itemRecordSchema = {
  ...(Object.fromEntries(parentRelations) as object),
  ...childTables,
  items,
  incidents,
  itemChildren: relations(items, ({ many }) => ({
    files: many(files),
    services: many(serviceEntries),
    loans: many(loans),
    history: many(historyEvents),
    ownerChanges: many(historyEvents),
    flags: many(flags),
    transfers: many(transfers),
    kitMembers: many(kitMembers),
  })),
  flagIncident: relations(flags, ({ one }) => ({
    incident: one(incidents, {
      fields: [flags.incidentId],
      references: [incidents.id],
    }),
  })),
};
