import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { fetchApi } from '../../core/api';
import { Icon } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDisclosure } from '../../ui/use-disclosure';

/** A data URI, because an image element cannot send the session token, and no copy should reach a disk cache. */
async function loadImageUri(uploadId: string): Promise<string> {
  const response = await fetchApi(uploadsApi.downloadFile, { uploadId });
  return `data:${response.headers.get('content-type') ?? ''};base64,${fromByteArray(new Uint8Array(await response.arrayBuffer()))}`;
}

/** A thumbnail of an uploaded image, which opens at full size. */
export function PrivateImage({ uploadId, label }: { uploadId: string; label: string }): ReactNode {
  const colors = useColors();
  const viewer = useDisclosure();
  const { height } = useWindowDimensions();
  const { data: uri, refetch } = useQuery({
    queryKey: ['image', uploadId],
    queryFn: () => loadImageUri(uploadId),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <>
      <Touchable
        aria-label={`Open ${label}`}
        onPress={uri ? viewer.open : () => void refetch()}
        style={[styles.thumbnail, { borderColor: colors.hairline }]}
      >
        {uri ? (
          <Image aria-label={label} source={{ uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="image" color="muted" />
        )}
      </Touchable>
      {viewer.isOpen && (
        <Sheet title="Screenshot" onClose={viewer.close}>
          <Image
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={{ width: '100%', height: height * 0.7 }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
