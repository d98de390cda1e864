/** The state of the pretend phone, shared by the fakes and the tests. */
export const device = {
  isOnline: true,
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
  keychain: new Map<string, string>(),
  /** What app.config.ts passes as `extra`. */
  settings: { apiUrl: '', venueName: 'Loyalty' } as Record<string, unknown>,
};
