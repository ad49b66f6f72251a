/** `html` escapes every value, except one that follows a `!`. */
import type { License } from '@dental-shifts/domain/licenses/api';
import { html } from 'ghtml';
import { SAMPLE_PASSWORD } from '../fixtures/accounts';
import { SAMPLE_ACCOUNTS } from '../sample-data/sample-accounts';
import { APP_URL } from '../settings';
import type { StandIns } from '../stand-ins/start-stand-ins';

const MAX_ITEMS_PER_SECTION = 30;
const CLOCK_STEP_HOURS = { '1 hour': 1, '6 hours': 6, '1 day': 24, '1 week': 168, '30 days': 720 };

const STYLES = `
  body { font: 15px/1.5 system-ui; color: #122322; background: #f4f7f7; max-width: 72rem; margin: auto; padding: 1rem }
  main { display: grid; gap: 1rem; grid-template-columns: repeat(auto-fit, minmax(20rem, 1fr)); align-items: start }
  section { background: white; border: 1px solid #dfe7e6; border-radius: 16px; padding: 0 1rem 1rem; margin-bottom: 1rem }
  article { border-top: 1px solid #dfe7e6; padding: .5rem 0; overflow-wrap: anywhere }
  article div { white-space: pre-line; color: #4f6361 }
  a { color: #0b6e66 }
  button { font: inherit; color: #0b6e66; background: #dff2ef; border: 0; border-radius: 12px; padding: .6rem .8rem; margin: .15rem 0; cursor: pointer }`;

function renderItem(title: string, details: string, actionHtml = ''): string {
  return html`<article>
    <strong>${title}</strong>
    <div>${details.trim()}</div>
    !${actionHtml}
  </article>`;
}

function renderSection(title: string, itemsHtml: string[], emptyText = 'Nothing yet.'): string {
  return html`<section>
    <h2>${title}</h2>
    !${itemsHtml.length > 0 ? itemsHtml : html`<p>${emptyText}</p>`}
  </section>`;
}

function takeNewest<Item>(items: Item[]): Item[] {
  return items.slice(-MAX_ITEMS_PER_SECTION).reverse();
}

function renderMail({ to, subject, text }: StandIns['smtp']['mails'][number]): string {
  const link = text.split(/\s/).find((word) => word.startsWith(`${APP_URL}/`));
  return renderItem(subject, `To ${to}\n${text}`, link && html`<a href="${link}">Open the link</a>`);
}

function renderLicense({ id, fullName, role, state, licenseNumber }: License): string {
  const approveForm = html`<form method="post" action="/licenses/${id}/approve"><button>Approve</button></form>`;
  return renderItem(fullName, `${role}, ${state}, ${licenseNumber ?? 'no license number'}`, approveForm);
}

function renderClock(now: Date): string {
  const buttons = Object.entries(CLOCK_STEP_HOURS).map(
    ([label, hours]) => html`<button name="hours" value="${hours}">+ ${label}</button> `,
  );
  const time = now.toLocaleString('en-US', { timeZone: 'America/Chicago', dateStyle: 'full', timeStyle: 'short' });
  return renderItem(
    `${time} in Austin`,
    'A shift completes 2 hours after its end.',
    html`<form method="post" action="/clock">!${buttons}</form>`,
  );
}

/** `pendingLicenses` is null when the API did not answer. */
export function renderInboxPage(
  { smtp, twilio, expoPush, googleCalendar }: StandIns,
  pendingLicenses: License[] | null,
  now: Date,
): string {
  const columns = [
    [
      renderSection('Mail', takeNewest(smtp.mails).map(renderMail)),
      renderSection(
        'Texts',
        takeNewest(twilio.texts).map(({ to, body }) => renderItem(to, body)),
      ),
    ],
    [
      renderSection(
        'Licenses to review',
        pendingLicenses?.map(renderLicense) ?? [],
        pendingLicenses ? 'None.' : 'The API is starting.',
      ),
      renderSection('Clock', [renderClock(now)]),
      renderSection(
        'Calendar events',
        takeNewest(googleCalendar.listLiveEvents()).map(({ summary, account, location, start }) =>
          renderItem(summary, `${account}\n${location}\n${start.dateTime}`),
        ),
      ),
      renderSection(
        'Pushes',
        takeNewest(expoPush.pushes).map(({ to, title, body }) => renderItem(title, `${body}\nTo ${to}`)),
      ),
    ],
    [
      renderSection('Sample accounts', [
        renderItem('Password for all', SAMPLE_PASSWORD),
        ...Object.values(SAMPLE_ACCOUNTS).map(({ email, description }) => renderItem(email, description)),
      ]),
    ],
  ];
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <title>Dental Shifts dev inbox</title>
      <link rel="icon" href="data:," />
      !${`<style>${STYLES}</style>`}
      <h1>Dev inbox</h1>
      <p>What the stand-ins received. <a href="/">Refresh</a> · <a href="${APP_URL}">Open the app</a></p>
      <main>!${columns.map((sections) => html`<div>!${sections}</div>`)}</main>
    </html>`;
}
