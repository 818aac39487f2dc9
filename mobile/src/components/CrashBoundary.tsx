import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../config/theme';
import { Button } from './kit/Button';
import { EmptyState } from './kit/States';

interface CrashBoundaryState {
  crashed: boolean;
}

export class CrashBoundary extends Component<
  { children: ReactNode; onError(error: Error): void },
  CrashBoundaryState
> {
  override state = { crashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="construct"
          title="This screen broke down"
          detail="Your routes and trips are safe. Recording, sharing and any SOS carry on."
        >
          <Button label="Back to the map" onPress={() => this.setState({ crashed: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, padding: space.gutter } });
