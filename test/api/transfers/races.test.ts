import { randomUUID } from 'node:crypto';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { range } from 'es-toolkit';
import { addTime } from '../../../server/time';
import { expireTransfers } from '../../../server/transfers/offer-transfer';
import { countStatuses, runConcurrently } from '../../support/concurrency';
import { getItem } from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';
import { createOfferedItem, sendAcceptance } from '../../support/transfers';

const ROUND_COUNT = 30;

/** Each action, and the state, owner and item status that it leaves when it wins. */
const ACTIONS = [
  {
    outcome: 'accepted recipient active',
    run: ({ recipient, code }) => sendAcceptance(recipient, code),
  },
  {
    outcome: 'accepted rival active',
    run: ({ rival, code }) => sendAcceptance(rival, code),
  },
  {
    outcome: 'declined owner active',
    run: ({ rival, code }) =>
      rival.sendRequest(transferRoutes.declineTransfer, { body: { code } }),
  },
  {
    outcome: 'cancelled owner active',
    run: ({ owner, item }) =>
      owner.sendRequest(transferRoutes.cancelTransfer, {
        params: { id: item.id },
      }),
  },
];

/** The job sees the code as expired while the requests still see it as valid. */
function runExpiry({ server }) {
  const clock = { getNow: () => addTime(server.clock.getNow(), 48, 'hour') };
  return expireTransfers({ ...server.context, clock });
}

function sendFlag({ owner, item }) {
  return owner.sendRequest(flagRoutes.saveIncident, {
    params: { id: randomUUID() },
    body: { itemIds: [item.id], type: 'stolen', date: '2025-01-03' },
  });
}

/** An accept makes more queries before its lock, so without an offset it would always lose. */
async function runAfterQueries(race, queryCount, action) {
  for (let index = 0; index < queryCount; index++) {
    await race.server.runQuery('select');
  }
  return action(race);
}

async function createRace(server, owner, recipient, rival) {
  return {
    server,
    owner,
    recipient,
    rival,
    ...(await createOfferedItem(owner)),
  };
}

/** One entry for each user who has the item. */
async function readOutcomes(race) {
  const [{ state }] = await race.server.runQuery(
    'select state from transfers where code = $1',
    [race.code],
  );
  const outcomes = [];
  for (const role of ['owner', 'recipient', 'rival']) {
    const item = await getItem(race[role], race.item.id);
    if (item) {
      outcomes.push(`${state} ${role} ${item.status}`);
    }
  }
  return outcomes;
}

test('of accept, decline, cancel and expiry at once, exactly one happens', async ({
  server,
  owner,
  recipient,
  checker,
}) => {
  for (const round of range(ROUND_COUNT)) {
    const race = await createRace(server, owner, recipient, checker);

    const [responses] = await Promise.all([
      Promise.all(
        ACTIONS.map(({ run }, index) =>
          runAfterQueries(race, ((round + index) % ACTIONS.length) * 4, run),
        ),
      ),
      runAfterQueries(race, round, runExpiry),
    ]);

    const winners = ACTIONS.filter(
      (_action, index) => responses[index].status < 300,
    );
    expect(responses.filter(response => response.status >= 500)).toEqual([]);
    expect(winners.length).toBeLessThanOrEqual(1);
    expect(await readOutcomes(race)).toEqual([
      winners[0]?.outcome ?? 'expired owner active',
    ]);
  }
});

test('an item that is flagged during that race is either stolen or transferred', async ({
  server,
  owner,
  recipient,
  checker,
}) => {
  for (const round of range(ROUND_COUNT)) {
    const race = await createRace(server, owner, recipient, checker);

    const [flagResponse] = await Promise.all([
      runAfterQueries(race, round, sendFlag),
      runAfterQueries(race, round + 5, runExpiry),
      ...ACTIONS.map(({ run }, index) =>
        runAfterQueries(race, index * round, run),
      ),
    ]);

    expect([204, 410]).toContain(flagResponse.status);
    expect(await readOutcomes(race)).toEqual([
      expect.stringMatching(
        flagResponse.status === 204
          ? /^(cancelled|declined|expired) owner stolen$/
          : /^accepted (recipient|rival) active$/,
      ),
    ]);
  }
});

test('two users who accept from each other at once both succeed', async ({
  owner,
  recipient,
}) => {
  const responses = await runConcurrently(10, async () => {
    const [outgoing, incoming] = await Promise.all([
      createOfferedItem(owner),
      createOfferedItem(recipient),
    ]);
    return Promise.all([
      sendAcceptance(recipient, outgoing.code),
      sendAcceptance(owner, incoming.code),
    ]);
  });

  expect(countStatuses(responses.flat())).toEqual({ 200: 20 });
});
