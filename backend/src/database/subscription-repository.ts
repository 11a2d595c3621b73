import { sql } from 'kysely';
import type { StoreSubscription } from '../stores/store-gateway.ts';
import { getRefreshTime, type PurchaseKey, REFRESH_RETRY_DELAY_MS, type SubscriptionState } from '../subscription.ts';
import type { Database } from './connect-database.ts';

export interface SubscriptionRepository {
  querySubscriptions: (installId: string) => Promise<(PurchaseKey & SubscriptionState & { refreshAt: Date })[]>;
  allocateRevision: () => Promise<string>;
  /** Stores `subscription` unless the row has a later `revision`, and returns the row's id. */
  saveSubscription: (key: PurchaseKey, subscription: StoreSubscription, revision: string) => Promise<string>;
  /** Withdraws access if a row exists for `key` and has no later `revision`. */
  endSubscription: (key: PurchaseKey, revision: string) => Promise<void>;
  /** Postpones a due refresh. Returns true to the one caller, of any replica, that must perform it. */
  claimRefresh: (key: PurchaseKey) => Promise<boolean>;
  linkInstall: (installId: string, subscriptionId: string) => Promise<void>;
}

const ENDED_STATE: SubscriptionState = { hasAccess: false, inTrial: false, willRenew: false, expiresAt: new Date(0) };

/**
 * Retires `oldKey`, even if it is not known yet. Links its installs to `replacementId` and to every later replacement,
 * because the notification of a later one can arrive first.
 */
async function replaceSubscription(transaction: Database, oldKey: PurchaseKey, replacementId: string): Promise<void> {
  const oldSubscription = await transaction
    .insertInto('subscriptions')
    .values({ ...oldKey, ...ENDED_STATE, replacementId, refreshAt: new Date(), revision: '0' })
    .onConflict((conflict) => conflict.columns(['store', 'reference']).doUpdateSet({ replacementId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await sql`
    with recursive replacements (id) as (
      select ${replacementId}::bigint
      union
      select "replacementId" from subscriptions join replacements using (id) where "replacementId" is not null
    )
    insert into installs ("installId", "subscriptionId")
    select "installId", replacements.id from installs, replacements where "subscriptionId" = ${oldSubscription.id}
    on conflict do nothing`.execute(transaction);
}

export function createSubscriptionRepository(database: Database): SubscriptionRepository {
  const buildSubscriptionUpdate = (key: PurchaseKey) =>
    database.updateTable('subscriptions').where((builder) => builder.and(key));

  return {
    querySubscriptions: (installId) =>
      database
        .selectFrom('installs')
        .innerJoin('subscriptions', 'id', 'subscriptionId')
        .select(['store', 'reference', 'hasAccess', 'inTrial', 'willRenew', 'expiresAt', 'refreshAt'])
        .where('installId', '=', installId)
        .where('replacementId', 'is', null)
        .execute(),

    async allocateRevision() {
      const query = database.selectNoFrom(sql<string>`nextval('revisions')`.as('revision'));
      return (await query.executeTakeFirstOrThrow()).revision;
    },

    saveSubscription: (key, { state, replacedReference }, revision) =>
      database.transaction().execute(async (transaction) => {
        const values = { ...state, refreshAt: getRefreshTime(state, Date.now()), revision };
        await transaction
          .insertInto('subscriptions')
          .values({ ...key, ...values })
          .onConflict((conflict) =>
            conflict.columns(['store', 'reference']).doUpdateSet(values).where('subscriptions.revision', '<', revision),
          )
          .execute();
        const { id } = await transaction
          .selectFrom('subscriptions')
          .select('id')
          .where((builder) => builder.and(key))
          .executeTakeFirstOrThrow();
        if (replacedReference) {
          await replaceSubscription(transaction, { store: key.store, reference: replacedReference }, id);
        }
        return id;
      }),

    async endSubscription(key, revision) {
      await buildSubscriptionUpdate(key)
        .set({ hasAccess: false, refreshAt: getRefreshTime(ENDED_STATE, Date.now()), revision })
        .where('revision', '<', revision)
        .execute();
    },

    async claimRefresh(key) {
      const { numUpdatedRows } = await buildSubscriptionUpdate(key)
        .set({ refreshAt: new Date(Date.now() + REFRESH_RETRY_DELAY_MS) })
        .where('refreshAt', '<=', new Date())
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },

    async linkInstall(installId, subscriptionId) {
      await database
        .insertInto('installs')
        .values({ installId, subscriptionId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
  };
}
