import { notificationTargetSchema, notificationsApi } from '@dental-shifts/domain/notifications/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { callApi } from '../../core/api';
import { push } from '../../platform/push';
import type { PushPermission } from '../../platform/types';
import { useOpenNotification } from './use-open-notification';

const REGISTRATION_RETRY_COUNT = 5;

/** Read again whenever the app returns to the foreground, as it does from the phone's Settings. */
export function usePushPermission(): PushPermission | undefined {
  return useQuery({ queryKey: ['push-permission'], queryFn: push.ensurePermission, networkMode: 'always' }).data;
}

async function registerPushToken(): Promise<void> {
  await callApi(notificationsApi.registerPushToken, { pushToken: await push.getToken() }, { requestId: randomUUID() });
}

/** Registers this device, and opens tapped pushes. Call it under the signed-in navigator. */
export function usePush(): void {
  const permission = usePushPermission();
  const { mutate: register } = useMutation({ mutationFn: registerPushToken, retry: REGISTRATION_RETRY_COUNT });
  useEffect(() => {
    if (permission === 'granted') register();
  }, [permission, register]);

  const openNotification = useOpenNotification();
  const handleTap = useEffectEvent((data: unknown) => {
    const target = notificationTargetSchema.safeParse(data);
    if (target.success) openNotification(target.data);
  });
  useEffect(() => push.subscribeToTaps((data) => handleTap(data)), []);
}
