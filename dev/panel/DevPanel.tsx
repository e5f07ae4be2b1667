import { useGlobalSearchParams } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, Sheet } from '@/components/ui';
import { spacing } from '@/theme';

import { AIModePicker } from './AIModePicker';
import { LastCode } from './LastCode';
import { TestLogins } from './TestLogins';

interface DevPanelProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
}

export function DevPanel({ visible, onClose, children }: DevPanelProps): ReactElement {
  const { email } = useGlobalSearchParams<{ email?: string }>();

  return (
    <Sheet visible={visible} title="Dev panel" onClose={onClose}>
      <View style={styles.sections}>
        <Notice
          tone="info"
          title="The AI is simulated"
          message="Pictures are stock illustrations and grades come from image measurements, unless the server has AI_BASE_URL."
        />
        <LastCode email={email} />
        <TestLogins onSignedIn={onClose} />
        <AIModePicker />
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
});
