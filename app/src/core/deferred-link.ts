/** The path of a link that needs an account, such as one to a shift. It opens once the user is signed in and set up. */
let deferredPath: string | null = null;

export function deferPath(path: string): void {
  deferredPath = path;
}

export function getDeferredPath(): string | null {
  return deferredPath;
}

export function clearDeferredPath(): void {
  deferredPath = null;
}
