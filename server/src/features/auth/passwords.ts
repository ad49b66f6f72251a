import bcrypt from 'bcrypt';
import type { Config } from '../../config';

export function hashPassword(config: Config, password: string): Promise<string> {
  return bcrypt.hash(password, config.BCRYPT_COST);
}

/** Takes equally long when there is no account, so that timing does not reveal which addresses have one. */
export async function verifyPassword(
  config: Config,
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return bcrypt.compare(password, passwordHash);
  await hashPassword(config, password);
  return false;
}
