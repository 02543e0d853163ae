import {and, eq, inArray, or, sql} from 'drizzle-orm';
import {certificates} from '../../models/certificates.js';
import {matchCompany} from '../common/records.js';

const hasVerifiedRenewal = sql`exists (
  select from certificates renewal
  where renewal.company_id = certificates.company_id
    and renewal.chain_id = certificates.chain_id
    and renewal.renewal_index > certificates.renewal_index
    and renewal.verified_at is not null
    and renewal.archived_at is null
)`;

const hasActiveOwner = sql`(
  certificates.owner_type = 'company'
  or exists (
    select from customers
    where (company_id, id) = (certificates.company_id, certificates.customer_id)
      and archived_at is null
  )
  or exists (
    select from partners
    where (company_id, id) = (certificates.company_id, certificates.partner_id)
      and archived_at is null
  )
  or exists (
    select from products
    where (company_id, id) = (certificates.company_id, certificates.product_id)
      and archived_at is null
  )
)`;

const hasActiveLinkedProduct = sql`exists (
  select from certificates linked
  join products
    on (products.company_id, products.certificate_id) = (linked.company_id, linked.id)
  where (linked.company_id, linked.chain_id) = (certificates.company_id, certificates.chain_id)
    and products.archived_at is null
)`;

const isCurrent = sql`(
  certificates.archived_at is null
  and not ${hasVerifiedRenewal}
  and (${hasActiveOwner} or ${hasActiveLinkedProduct})
)`;

/**
 * Recomputes `isCurrent` in the renewal chains of `certificateIds` and of the
 * certificates that belong to `ownerId`.
 */
export async function refreshCurrentCertificates(
  context,
  {ownerId, certificateIds = []},
) {
  const chainIds = context.db
    .select({chainId: certificates.chainId})
    .from(certificates)
    .where(
      and(
        matchCompany(context, certificates),
        or(
          inArray(certificates.id, certificateIds),
          ownerId && eq(certificates.ownerId, ownerId),
        ),
      ),
    );
  await context.db
    .update(certificates)
    .set({isCurrent})
    .where(
      and(
        matchCompany(context, certificates),
        inArray(certificates.chainId, chainIds),
        sql`${certificates.isCurrent} <> ${isCurrent}`,
      ),
    );
}
