import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../src/shared/components/AppText';
import { ChoicePills, type Choice } from '../src/shared/components/ChoicePills';
import { Panel } from '../src/shared/components/layout/Panel';
import { StatusPill } from '../src/shared/components/StatusPill';
import { Tappable } from '../src/shared/components/Tappable';
import { spacing } from '../src/shared/design/tokens';
import { DEMO_LOGIN } from './demoLogin';
import type { FakeBackend, FakeMode } from './fake/fakeBackend';

const MODE_CHOICES: Choice<FakeMode>[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'offline', label: 'Offline' },
  { value: 'unauthorized', label: '401' },
  { value: 'serverError', label: '500' },
];
const DELAY_CHOICES = [0, 2, 20].map((seconds) => ({
  value: seconds * 1000,
  label: `${seconds} s delay`,
}));

interface FakePanelProps {
  onChange: (behavior: FakeBackend['behavior']) => void;
}

/** Sets how the fake server answers. */
export function FakePanel({ onChange }: FakePanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [behavior, setBehavior] = useState<FakeBackend['behavior']>({ mode: 'normal', delayMs: 0 });

  function changeBehavior(changes: Partial<FakeBackend['behavior']>) {
    setBehavior({ ...behavior, ...changes });
    onChange({ ...behavior, ...changes });
  }

  return (
    <View style={styles.anchor}>
      {isOpen && (
        <Panel>
          <AppText selectable>
            {DEMO_LOGIN.email} / {DEMO_LOGIN.password}
          </AppText>
          <ChoicePills
            label="Answer"
            choices={MODE_CHOICES}
            selected={behavior.mode}
            onSelect={(mode) => changeBehavior({ mode })}
          />
          <ChoicePills
            label="Delay"
            choices={DELAY_CHOICES}
            selected={behavior.delayMs}
            onSelect={(delayMs) => changeBehavior({ delayMs })}
          />
        </Panel>
      )}
      <Tappable onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <StatusPill tone="warning" label="Fake server" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.sm,
    bottom: 104,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  toggle: { paddingVertical: spacing.md },
});
