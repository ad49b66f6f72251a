import { MAX_SCREENSHOT_COUNT } from '@dental-shifts/domain/support/api';
import type { ReactNode } from 'react';
import type { Form } from '../../ui/form/use-schema-form';
import { UploadsField } from '../uploads/uploads-field';

export function ScreenshotsField(props: { form: Form<{ uploadIds: string[] }>; hint?: string }): ReactNode {
  return (
    <UploadsField {...props} name="uploadIds" label="Screenshots" kind="screenshots" maxCount={MAX_SCREENSHOT_COUNT} />
  );
}
