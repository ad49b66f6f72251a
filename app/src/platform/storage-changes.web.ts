/** Reports writes to the persistent store from the browser's other tabs. Returns the function that unsubscribes. */
export function subscribeToStorageChanges(onChange: () => void): () => void {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}
