import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { fileSources } from '../../platform/file-sources';
import type { FileSource, FileSources, PickedFile } from '../../platform/types';
import { Button, IconButton } from '../../ui/button';
import { FieldFrame, useFormField, type FieldProps } from '../../ui/form/field';
import { Row } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { uploadFile } from './upload-file';

interface UploadsFieldProps<Values> extends FieldProps<Values, string[]> {
  kind: keyof FileSources;
  maxCount: number;
}

/** Uploads each file as soon as it is picked. The field holds the uploads' ids, and submitting waits for them. */
export function UploadsField<Values>({ kind, maxCount, ...props }: UploadsFieldProps<Values>): ReactNode {
  const [field, groupRef] = useFormField<Values, string[], View>(props);
  const [fileNamesById, setFileNamesById] = useState<Partial<Record<string, string>>>({});
  const [uploadingName, setUploadingName] = useState<string | null>(null);
  const [refusals, setRefusals] = useState<string[]>([]);

  async function addFile(file: PickedFile): Promise<void> {
    if (field.readValue().length >= maxCount)
      throw new Error(`“${file.name}” wasn't added: the limit is ${maxCount} files.`);
    setUploadingName(file.name);
    const { id } = await uploadFile(file, { isImageOnly: kind === 'screenshots' });
    setFileNamesById((names) => ({ ...names, [id]: file.name }));
    field.setValue([...field.readValue(), id]);
  }

  /** Resolves to whether every file was added. */
  async function addFiles(files: PickedFile[]): Promise<boolean> {
    const messages: string[] = [];
    for (const file of files) await addFile(file).catch((error: unknown) => messages.push((error as Error).message));
    setUploadingName(null);
    setRefusals(messages);
    return messages.length === 0;
  }

  function pickFrom(source: FileSource): void {
    source.pickFiles(maxCount - field.value.length).then(
      (files) => props.form.delaySubmissionUntil(addFiles(files)),
      (error: unknown) => setRefusals([(error as Error).message]),
    );
  }

  function renderFileRow(uploadId: string): ReactNode {
    const name = fileNamesById[uploadId] ?? 'File';
    const removeFile = (): void => field.setValue(field.value.filter((id) => id !== uploadId));
    return (
      <ListRow
        key={uploadId}
        icon="file"
        label={name}
        accessory={<IconButton label={`Remove ${name}`} icon="close" color="muted" onPress={removeFile} />}
      />
    );
  }

  return (
    <FieldFrame {...props} field={field}>
      <View ref={groupRef} tabIndex={-1} role="group" aria-label={props.label} style={{ gap: 8 }}>
        {(field.value.length > 0 || uploadingName !== null) && (
          <ListCard>
            {field.value.map(renderFileRow)}
            {uploadingName !== null && (
              <ListRow
                icon="file"
                label={uploadingName}
                detail="Uploading…"
                accessory={<ActivityIndicator aria-label="Uploading" />}
              />
            )}
          </ListCard>
        )}
        {refusals.length > 0 && <Notice tone="danger">{refusals.join('\n')}</Notice>}
        {field.value.length < maxCount && (
          <Row isWrapping>
            {fileSources[kind].map((source) => (
              <Button
                key={source.label}
                variant="secondary"
                isCompact
                icon={source.icon}
                label={source.label}
                command={{ isPending: uploadingName !== null }}
                onPress={() => pickFrom(source)}
              />
            ))}
          </Row>
        )}
      </View>
    </FieldFrame>
  );
}
