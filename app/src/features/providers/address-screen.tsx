import type { Address } from '@dental-shifts/domain/address';
import { providersApi } from '@dental-shifts/domain/providers/api';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { FormScreen, LoadedScreen } from '../../ui/form/form-screen';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { AddressFields, nestAddress } from '../addresses/address-fields';

const TITLE = 'Home address';
const addressFormSchema = z.preprocess(nestAddress, providersApi.setAddress.input);

function AddressForm({ address }: { address: Address }): ReactNode {
  const navigation = useAppNavigation();
  const save = useCommand(providersApi.setAddress, {
    successMessage: 'Address saved',
    onSuccess: () => navigation.goBack(),
  });
  const form = useSchemaForm({ defaultValues: address, schema: addressFormSchema, onSubmit: save.submit });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save">
      <AddressFields form={form} hint="Offices never see your address." />
    </FormScreen>
  );
}

export function AddressScreen(): ReactNode {
  return (
    <LoadedScreen title={TITLE} query={useApiQuery(providersApi.getProfile, {})}>
      {({ address }) => <AddressForm address={address} />}
    </LoadedScreen>
  );
}
