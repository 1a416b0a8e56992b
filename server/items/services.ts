import { MAX_SERVICES_PER_ITEM } from '@kitwarden/contract/limits';
import {
  completeServiceSchema,
  SERVICE_DEFAULTS,
  type ServiceFields,
} from '@kitwarden/contract/services';
import { and, eq, type SQL } from 'drizzle-orm';
import type { UserContext } from '../context';
import { ApiError, assertBelowLimit, parseInput } from '../http/api-error';
import { editItem } from './edit-item';
import { recordEntryEdit, recordHistory } from './history';
import { serviceEntries, serviceTombstones } from './tables';

function isService(itemId: string, serviceId: string): SQL | undefined {
  return and(
    eq(serviceEntries.itemId, itemId),
    eq(serviceEntries.id, serviceId),
  );
}

export function saveService(
  context: UserContext,
  itemId: string,
  serviceId: string,
  changes: Partial<ServiceFields>,
): Promise<void> {
  return editItem(context, itemId, async tx => {
    const { db } = tx;
    const isTombstone = and(
      eq(serviceTombstones.itemId, itemId),
      eq(serviceTombstones.serviceId, serviceId),
    );
    if ((await db.$count(serviceTombstones, isTombstone)) > 0) {
      throw new ApiError('entryDeleted');
    }

    const [storedService] = await db
      .select()
      .from(serviceEntries)
      .where(isService(itemId, serviceId));
    const service = parseInput(completeServiceSchema, {
      ...SERVICE_DEFAULTS,
      ...storedService,
      ...changes,
    });
    if (storedService) {
      await recordEntryEdit(tx, context.user, storedService, service);
    } else {
      assertBelowLimit(
        await db.$count(serviceEntries, eq(serviceEntries.itemId, itemId)),
        MAX_SERVICES_PER_ITEM,
      );
      await recordHistory(tx, context.user, [itemId], {
        kind: 'service',
        details: { summary: service.description },
      });
    }
    await db
      .insert(serviceEntries)
      .values({ ...service, itemId, id: serviceId })
      .onConflictDoUpdate({
        target: [serviceEntries.itemId, serviceEntries.id],
        set: service,
      });
  });
}

export function deleteService(
  context: UserContext,
  itemId: string,
  serviceId: string,
): Promise<void> {
  return editItem(context, itemId, async ({ db }) => {
    const { rowCount } = await db
      .delete(serviceEntries)
      .where(isService(itemId, serviceId));
    if (rowCount === 1) {
      await db.insert(serviceTombstones).values({ itemId, serviceId });
    }
  });
}
