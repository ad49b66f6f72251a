import { providersApi } from '@dental-shifts/domain/providers/api';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { OptionGrid } from '../../ui/form/option-grid';
import { FormError } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ListCard, ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { SectionTitle } from '../../ui/text';
import { DISTANCE_OPTIONS } from './distance-options';
import { useRequestLocation, useSearchOrigin } from './use-search-origin';

export function DistanceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const profile = useApiQuery(providersApi.getProfile, {}).data;
  const origin = useSearchOrigin();
  const setCommute = useCommand(providersApi.setCommute, { onSuccess: onClose });
  const setLocation = useCommand(providersApi.setSearchLocation);
  const clearLocation = (): void => setLocation.run({ zip: null });
  const locationRequest = useRequestLocation(clearLocation);
  const form = useSchemaForm({
    defaultValues: { zip: '' },
    schema: providersApi.setSearchLocation.input,
    onSubmit: setLocation.submit,
    resetsOnSuccess: true,
  });

  return (
    <Sheet title="Distance" onClose={onClose}>
      <SectionTitle>Maximum commute</SectionTitle>
      <OptionGrid
        columnCount={4}
        label="Maximum commute"
        options={DISTANCE_OPTIONS}
        selected={profile?.commuteMiles ?? null}
        onPress={(commuteMiles) => setCommute.run({ commuteMiles })}
      />
      <SectionTitle>Search location</SectionTitle>
      <ListCard>
        <ListRow
          icon="pin"
          label={`Measured from ${origin.label}`}
          accessory={
            profile?.searchLocationLabel ? (
              <Button variant="link" isCompact label="Clear" command={setLocation} onPress={clearLocation} />
            ) : null
          }
        />
      </ListCard>
      <Button
        variant="secondary"
        icon="locate"
        label="Use my location"
        command={locationRequest}
        onPress={locationRequest.mutate}
      />
      {profile && !origin.isHome && !profile.searchLocationLabel && (
        <Button
          variant="secondary"
          icon="pin"
          label="Use my home ZIP"
          command={setLocation}
          onPress={() => setLocation.run({ zip: profile.address.zip })}
        />
      )}
      <TextField
        form={form}
        name="zip"
        label="Or search from a ZIP code"
        inputMode="numeric"
        accessory={
          <Button
            variant="link"
            isCompact
            label="Save"
            command={form}
            onPress={form.submit}
            style={{ marginRight: 8 }}
          />
        }
      />
      <FormError form={form} />
    </Sheet>
  );
}
