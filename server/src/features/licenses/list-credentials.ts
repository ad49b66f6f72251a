import type { OutputOf } from '@dental-shifts/domain/endpoint';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import type { Upload } from '@dental-shifts/domain/uploads/api';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Row } from '../../core/database';
import type { DB } from '../../core/database-types';
import { loadPage } from '../../core/paging';
import { defineRoute } from '../../core/route';

/** SQL on `documents`. */
const DOCUMENT_FILE = sql<Upload>`(
  SELECT json_build_object('id', id, 'fileName', file_name, 'contentType', content_type)
  FROM uploads WHERE id = documents.upload_id
)`;

function selectLicenses(db: Database): SelectQueryBuilder<DB, 'licenses', Row<'licenses'> & { files: Upload[] }> {
  return db
    .selectFrom('licenses')
    .selectAll()
    .select(
      sql<Upload[]>`to_json(ARRAY(SELECT ${DOCUMENT_FILE} FROM documents WHERE license_id = licenses.id))`.as('files'),
    );
}

async function loadCredentials(
  db: Database,
  providerId: string,
): Promise<OutputOf<typeof licensesApi.listCredentials>> {
  const [licenses, documents] = await Promise.all([
    selectLicenses(db)
      .where('providerId', '=', providerId)
      .where('status', '<>', 'superseded')
      .orderBy('state')
      .orderBy('submittedAt')
      .execute(),
    db
      .selectFrom('documents')
      .selectAll()
      .select(DOCUMENT_FILE.as('file'))
      .where('providerId', '=', providerId)
      .where('licenseId', 'is', null)
      .orderBy('kind')
      .orderBy('id')
      .execute(),
  ]);
  return { licenses, documents };
}

export const listCredentials = defineRoute(licensesApi.listCredentials, ({ db, actor }) =>
  loadCredentials(db, actor.userId),
);

export const listProviderCredentials = defineRoute(licensesApi.listProviderCredentials, ({ db }, { providerId }) =>
  loadCredentials(db, providerId),
);

export const listPendingLicenses = defineRoute(licensesApi.listPendingLicenses, ({ db }, { cursor }) => {
  const query = selectLicenses(db)
    .select(sql<string>`(SELECT email FROM users WHERE id = licenses.provider_id)`.as('email'))
    .where('status', '=', 'pending');
  return loadPage(query, { columns: ['submittedAt', 'id'], direction: 'asc', cursor }, (row) => row);
});
