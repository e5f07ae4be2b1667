import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui';

import { getAIMode, setAIMode, type AIMode } from './devApi';
import { PanelSection } from './PanelSection';

const MODES: { mode: AIMode; label: string }[] = [
  { mode: 'ok', label: 'Works' },
  { mode: 'refusal', label: 'Refuses' },
  { mode: 'timeout', label: 'Times out' },
  { mode: 'error', label: 'Fails' },
];

export function AIModePicker(): ReactElement {
  const currentMode = useQuery({ queryKey: ['dev', 'ai'], queryFn: getAIMode, gcTime: 0 });
  const change = useMutation({ mutationFn: setAIMode, onSuccess: () => currentMode.refetch() });

  return (
    <PanelSection title="The simulated AI" error={change.error ?? currentMode.error}>
      {MODES.map(({ mode, label }) => (
        <Chip
          key={mode}
          label={label}
          selected={mode === currentMode.data}
          onPress={() => change.mutate(mode)}
        />
      ))}
    </PanelSection>
  );
}
