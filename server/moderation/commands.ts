import { idSchema } from '@kitwarden/contract/ids';
import { eq, getTableColumns, isNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { ServerContext } from '../context';
import { requireFound } from '../http/api-error';
import { reinstateUser, suspendUser, takeDownFlag } from './sanctions';
import { type ReportRow, reports } from './tables';

const MAX_LISTED_REPORTS = 100;

const USAGE = `Usage: npm run moderate -- <command>
  list                  List the ${MAX_LISTED_REPORTS} oldest open reports
  show <report id>      Print a report with its evidence
  close <report id>     Mark a report as handled
  take-down <flag id>   Withdraw a flag and notify its owner
  suspend <user id>     Suspend an account and withdraw its flags
  reinstate <user id>   Lift a suspension`;

type Command = (context: ServerContext) => Promise<unknown>;

function listOpenReports({ db }: ServerContext): Promise<object[]> {
  return db
    .select(omit(getTableColumns(reports), ['evidence', 'closedAt']))
    .from(reports)
    .where(isNull(reports.closedAt))
    .orderBy(reports.createdAt)
    .limit(MAX_LISTED_REPORTS);
}

async function getReport(
  { db }: ServerContext,
  reportId: string,
): Promise<ReportRow> {
  const [report] = await db
    .select()
    .from(reports)
    .where(eq(reports.id, reportId));
  return requireFound(report);
}

async function closeReport(
  { db, clock }: ServerContext,
  reportId: string,
): Promise<void> {
  const [report] = await db
    .update(reports)
    .set({ closedAt: clock.getNow() })
    .where(eq(reports.id, reportId))
    .returning({ id: reports.id });
  requireFound(report);
}

const COMMANDS_WITH_ID = new Map<
  string,
  (context: ServerContext, id: string) => Promise<unknown>
>([
  ['show', getReport],
  ['close', closeReport],
  ['take-down', takeDownFlag],
  ['suspend', suspendUser],
  ['reinstate', reinstateUser],
]);

/** Throws the usage text when `args` name no command. */
export function parseCommand([name = '', argument]: string[]): Command {
  if (name === 'list') {
    return listOpenReports;
  }
  const command = COMMANDS_WITH_ID.get(name);
  const id = idSchema.safeParse(argument).data;
  if (!command || !id) {
    throw new Error(USAGE);
  }
  return context => command(context, id);
}
