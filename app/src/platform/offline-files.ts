/** A phone has the app's files installed. */
export function saveOfflineFiles(): Promise<void> {
  return Promise.resolve();
}
