import { useAppSelector } from './useStore';

export const useIsOnline = (): boolean => useAppSelector((state) => state.connection.isOnline);
