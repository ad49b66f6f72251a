import { uploadsApi, type Upload } from '@dental-shifts/domain/uploads/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fetchApi } from '../../core/api';
import { showErrorToast } from '../../core/toasts';
import { useIsOnline } from '../../core/use-is-online';
import { localFiles } from '../../platform/local-files';
import { Icon } from '../../ui/icon';
import { Hint } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function FileButton({ file: { id, fileName } }: { file: Upload }): ReactNode {
  const isOnline = useIsOnline();
  const download = useMutation({
    mutationFn: async () =>
      localFiles.saveDownload(fileName, await fetchApi(uploadsApi.downloadFile, { uploadId: id })),
    onError: showErrorToast,
  });
  return (
    <Touchable
      aria-busy={download.isPending}
      disabled={!isOnline || download.isPending}
      onPress={() => download.mutate()}
      style={styles.button}
    >
      <Icon name="file" size={18} color="accent" />
      <Hint color="accent" isStrong numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </Hint>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, gap: 8, flexDirection: 'row', alignItems: 'center' },
});
