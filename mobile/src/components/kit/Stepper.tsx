import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';
import { RoundButton } from './RoundButton';

interface Step {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

interface StepperProps {
  less: Step;
  more: Step;
  /** The amount. */
  children: ReactNode;
}

export function Stepper({ less, more, children }: StepperProps): ReactElement {
  return (
    <Row gap="sm">
      <RoundButton small repeats icon="remove" {...less} />
      <View style={styles.amount}>{children}</View>
      <RoundButton small repeats icon="add" {...more} />
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { flexGrow: 1 } });
