/** Waits for simultaneous `calls`, and returns the messages of those that failed. */
export async function collectErrorMessages(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results.filter((result) => result.status === 'rejected').map(({ reason }) => (reason as Error).message);
}

export function pickIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}
