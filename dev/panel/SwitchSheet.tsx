import { Banner } from '@flatleaf/mobile/components/ui/Banner';
import { Button } from '@flatleaf/mobile/components/ui/Button';
import { ChipGroup } from '@flatleaf/mobile/components/ui/ChipGroup';
import { Sheet } from '@flatleaf/mobile/components/ui/Sheet';
import { Text } from '@flatleaf/mobile/components/ui/Text';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { setFaxSwitches } from '../backend/controls';
import { TEST_NUMBERS } from '../backend/test-numbers';
import { backendUrl } from '../stand-ins/backendUrl';
import { expirePurchase } from '../stand-ins/billing';
import { positionsOf, switches, type Switches } from '../stand-ins/switches';

type Props = { positions: Switches; onClose: () => void };

const LABELS = [
  ['billing', 'Store'],
  ['biometrics', 'Biometrics'],
  ['camera', 'Camera'],
  ['frames', 'Camera frames'],
] as const;

const REFUSAL = 'The carrier refused this fax.';

const optionsOf = (values: string[]): { value: string; label: string }[] =>
  values.map((value) => ({ value, label: value }));

export function SwitchSheet({ positions, onClose }: Props): ReactNode {
  const fax = useQuery({ queryKey: ['fax'], queryFn: () => setFaxSwitches(backendUrl, {}) });
  const { mutate: setRefusing } = useMutation({
    mutationFn: (refusing: boolean) =>
      setFaxSwitches(backendUrl, { refuseWith: refusing ? REFUSAL : null }),
    onSettled: () => fax.refetch(),
  });
  return (
    <Sheet title="Stand-ins" subtitle="Only in the dev entry" onClose={onClose}>
      {LABELS.map(([name, label]) => (
        <ChipGroup
          key={name}
          label={label}
          options={optionsOf(positionsOf(name))}
          value={positions[name]}
          onChange={(position) => void switches.update((all) => ({ ...all, [name]: position }))}
        />
      ))}
      {fax.error && <Banner tone="warning" message={`No backend answers at ${backendUrl}.`} />}
      <ChipGroup
        label="Fax backend"
        options={optionsOf(['accepts', 'refuses'])}
        value={fax.data?.refuseWith ? 'refuses' : 'accepts'}
        disabled={!fax.data}
        onChange={(position) => setRefusing(position === 'refuses')}
      />
      <Text variant="detail" tone="secondary" selectable>
        {Object.entries(TEST_NUMBERS)
          .map(([name, number]) => `${number}: ${name}`)
          .join('\n')}
      </Text>
      <Button
        variant="outline"
        label="End Premium now"
        onPress={() => void expirePurchase().then(onClose)}
      />
    </Sheet>
  );
}
