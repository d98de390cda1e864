import { claimApi, pollingWhilePending, useOpenClaimsQuery } from '@/services/claim';

const OPEN = { query: { filter: 'open' } } as const;

/** The claims that still need something, polled while any of them is pending. */
export function useOpenClaims() {
  const claims = claimApi.endpoints.openClaims.useQueryState(OPEN).data?.items;
  return useOpenClaimsQuery(OPEN, pollingWhilePending(claims ?? []));
}
