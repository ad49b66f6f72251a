import type { Page } from '@playwright/test';
import { SAMPLE_PASSWORD, createSampleImage } from '../../../dev/fixtures/accounts';
import { getButton, getField } from './locators';

export async function submitEmailAndPassword(page: Page, email: string, password = SAMPLE_PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getField(page, 'Password').press('Enter');
}

/** Starts on the Welcome screen. */
export async function signInAs(page: Page, email: string) {
  await getButton(page, 'Sign in').click();
  await submitEmailAndPassword(page, email);
}

export async function createImageFile(name: string) {
  return { name, mimeType: 'image/png', buffer: await createSampleImage() };
}

export async function attachFiles(
  page: Page,
  buttonName: string,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export function getTitle(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

export function getThread(page: Page) {
  return page.getByRole('log', { name: 'Messages' });
}

export async function sendMessage(page: Page, body: string) {
  await getField(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
}
