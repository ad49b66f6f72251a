import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { assertSuccess } from '@dental-shifts/domain/http';
import { supportApi } from '@dental-shifts/domain/support/api';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import type { Command } from 'commander';
import type { ApiClient } from '../api-client';
import { loadClient } from './session';

async function uploadImage(client: ApiClient, path: string): Promise<string> {
  const content = await readFile(path);
  const upload = await client.call(uploadsApi.uploadFile, { fileName: basename(path) }, { content });
  return upload.id;
}

export function addReplyCommand(tickets: Command): void {
  tickets
    .command('reply <ticketId> <body>')
    .description('Reply to a ticket')
    .option('--image <paths...>', 'images to attach')
    .action(async (ticketId: string, body: string, { image: imagePaths = [] }: { image?: string[] }) => {
      const client = await loadClient(tickets);
      const uploadIds = await Promise.all(imagePaths.map((path) => uploadImage(client, path)));
      await client.call(supportApi.replyToTicket, { ticketId, body, uploadIds });
      console.log('Done.');
    });
}

export function addDownloadCommand(program: Command): void {
  program
    .command('download <uploadId> <directory>')
    .description('Save a license document or a screenshot, and print its path')
    .action(async (uploadId: string, directory: string) => {
      const client = await loadClient(program);
      const response = await client.send(uploadsApi.downloadFile, { uploadId });
      await assertSuccess(response);
      // The uploader's file name is untrusted, so it never becomes part of a path. Every stored image is a JPEG.
      const extension = response.headers.get('content-type') === 'application/pdf' ? 'pdf' : 'jpg';
      const path = resolve(directory, `${uploadId}.${extension}`);
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await writeFile(path, Buffer.from(await response.arrayBuffer()), { mode: 0o600 });
      console.log(path);
    });
}
