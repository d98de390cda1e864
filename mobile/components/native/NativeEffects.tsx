import { useEffect } from 'react';
import { useIsSignedIn } from '@/hooks/useSession';
import { reportCrash } from '@/services/crash-reports';
import { useMeQuery } from '@/services/member';
import { forgetPass } from '@/services/wallet';
import { onSignOut } from '@/store/sign-out';
import { publishBalance } from '@/widgets/publish';
import { SIGNED_OUT, summarizeBalance } from '@/widgets/summary';

/** Keeps what lives outside the app in step with the member. Mount it once the session is known. */
export function NativeEffects() {
  const isSignedIn = useIsSignedIn();
  const { balance, tier } = useMeQuery(undefined, { skip: !isSignedIn }).currentData ?? {};

  useEffect(() => {
    if (!isSignedIn) publishBalance(SIGNED_OUT).catch(reportCrash);
    // Until the member has loaded, the last published balance stands.
    else if (tier && balance !== undefined) {
      publishBalance(summarizeBalance({ balance, tier })).catch(reportCrash);
    }
  }, [isSignedIn, balance, tier]);

  useEffect(() => onSignOut(forgetPass), []);

  return null;
}
