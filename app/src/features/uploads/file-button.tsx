import { uploadsApi, type Upload } from '@dental-shifts/domain/uploads/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { fetchApi } from '../../core/api';
import { showErrorToast } from '../../core/toasts';
import { saveFile } from '../../platform/save-file';
import { Button } from '../../ui/button';

export function FileButton({ file: { id, fileName } }: { file: Upload }): ReactNode {
  const download = useMutation({
    mutationFn: async () => saveFile(fileName, await fetchApi(uploadsApi.downloadFile, { uploadId: id })),
    onError: showErrorToast,
  });
  return (
    <Button
      variant="link"
      isCompact
      icon="file"
      label={fileName}
      command={download}
      onPress={download.mutate}
      style={{ alignSelf: 'flex-start', maxWidth: '100%', flexShrink: 1 }}
    />
  );
}
