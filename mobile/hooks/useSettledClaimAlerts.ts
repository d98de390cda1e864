import { settledClaimMessage } from '@loyalty/domain/reminders';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { claimApi, OPEN_CLAIMS, pollingWhilePending, useOpenClaimsQuery } from '@/services/claim';
import { notifyNow } from '@/services/reminders';
import { useAppDispatch } from './useStore';

/** Tells of each claim that stops being pending. Returns whether any still is. */
export function useSettledClaimAlerts(isWanted: boolean): boolean {
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const claims = claimApi.endpoints.openClaims.useQueryState(OPEN_CLAIMS).data?.items;
  useOpenClaimsQuery(OPEN_CLAIMS, pollingWhilePending(claims ?? []));
  const pendingIds = useRef<string[]>([]);

  const tell = useEffectEvent(async (id: string) => {
    // The claim's own screen is already showing the news.
    if (!isWanted || pathname === `/claim/${id}`) return;
    const fresh = { subscribe: false, forceRefetch: true };
    const { data } = await dispatch(claimApi.endpoints.claim.initiate({ params: { id } }, fresh));
    if (data && data.status !== 'pending') await notifyNow(settledClaimMessage(data));
  });

  useEffect(() => {
    if (!claims) return;
    const stillPending = claims.filter(({ status }) => status === 'pending').map(({ id }) => id);
    for (const id of pendingIds.current) if (!stillPending.includes(id)) void tell(id);
    pendingIds.current = stillPending;
  }, [claims]);

  return claims?.some(({ status }) => status === 'pending') ?? false;
}
