import { browseApi, type Suggestion } from '@dental-shifts/domain/browse/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { toggleItem } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Card, Row, Stack } from '../../ui/layout';
import { CheckMark } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Hint } from '../../ui/text';
import { TouchableCard } from '../../ui/touchable';
import { useSendPings } from '../pings/use-send-pings';
import { ProviderIdentity } from '../provider-cards/provider-identity';
import { formatShiftDateAndHours } from '../shift-cards/format-shift-hours';

const PRESELECTED_COUNT = 5;

interface SuggestionCardProps {
  suggestion: Suggestion;
  isChecked: boolean;
  onToggle: () => void;
}

function SuggestionCard({ suggestion, isChecked, onToggle }: SuggestionCardProps): ReactNode {
  const { provider, workedHereCount, isPinged } = suggestion;
  const identity = (
    <ProviderIdentity provider={provider}>
      {workedHereCount > 0 && (
        <Badge tone="accent" icon="building" label={`Worked here ${formatCount(workedHereCount, 'time')}`} />
      )}
      {isPinged && <Badge tone="warning" icon="send" label="Pinged" />}
    </ProviderIdentity>
  );
  if (isPinged) return <Card>{identity}</Card>;
  return (
    <TouchableCard role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <Row>
        <Stack isFlexible>{identity}</Stack>
        <CheckMark isChecked={isChecked} />
      </Row>
    </TouchableCard>
  );
}

export function SuggestionsScreen({ route }: ScreenProps<'Suggestions'>): ReactNode {
  const { shiftId } = route.params;
  const shift = useApiQuery(shiftsApi.getOfficeShift, { shiftId }).data;
  const query = useApiQuery(browseApi.suggestProviders, { shiftId });
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const pings = useSendPings(() => setChosenIds([]));

  const pingableIds = query.data?.filter(({ isPinged }) => !isPinged).map(({ provider }) => provider.id) ?? [];
  const providerIds = chosenIds?.filter((id) => pingableIds.includes(id)) ?? pingableIds.slice(0, PRESELECTED_COUNT);
  const footer = providerIds.length > 0 && (
    <Button
      icon="send"
      label={`Ping ${formatCount(providerIds.length, 'professional')}`}
      command={pings}
      onPress={() => pings.run({ shiftId, providerIds })}
    />
  );
  return (
    <Screen title="Who can work this shift" subtitle={shift && formatShiftDateAndHours(shift)} footer={footer}>
      {Boolean(query.data?.length) && <Hint>Licensed, free and close enough. Best first.</Hint>}
      <QueryView query={query}>
        {(suggestions) =>
          suggestions.map((suggestion) => {
            const { id } = suggestion.provider;
            return (
              <SuggestionCard
                key={id}
                suggestion={suggestion}
                isChecked={providerIds.includes(id)}
                onToggle={() => setChosenIds(toggleItem(providerIds, id))}
              />
            );
          })
        }
      </QueryView>
      {query.data?.length === 0 && (
        <EmptyState
          icon="people"
          title="Nobody else is free right now"
          message="The shift stays in the Marketplace. A higher rate may reach more people."
        />
      )}
    </Screen>
  );
}
