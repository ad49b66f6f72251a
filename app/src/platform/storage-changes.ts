/** A phone runs one instance of the app, so nothing else changes its storage. */
export const subscribeToStorageChanges: (onChange: () => void) => () => void = () => () => undefined;
