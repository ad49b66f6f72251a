/** The path of a link that needs an account, such as one to a shift. It opens once the user is signed in and set up. */
import { getSession } from './session';

let deferred: { path: string; userId?: string } | null = null;
let currentPath = '/';

export function deferPath(path: string): void {
  deferred = { path };
}

export function setCurrentPath(path: string): void {
  currentPath = path;
}

/** For a session that the server ended: the same user, and nobody else, returns to this screen after signing in. */
export function deferCurrentPath(): void {
  deferred = { path: currentPath, userId: getSession()?.user.id };
}

export function getDeferredPath(): string | undefined {
  return deferred?.userId && deferred.userId !== getSession()?.user.id ? undefined : deferred?.path;
}

export function clearDeferredPath(): void {
  deferred = null;
}
