import { hasRole, type Role } from '@loyalty/domain/roles';
import { signOut } from '@/services/session';
import { selectIsSignedIn, selectRole } from '@/store/session';
import { useAppDispatch, useAppSelector } from './useStore';

export const useIsSignedIn = (): boolean => useAppSelector(selectIsSignedIn);

export const useRole = (): Role => useAppSelector(selectRole);

export const useHasRole = (needed: Role): boolean => hasRole(useRole(), needed);

export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  return () => dispatch(signOut());
}
