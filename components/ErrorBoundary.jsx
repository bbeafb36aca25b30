import { Component } from 'react';
import { View } from 'react-native';
import { goBack } from '@/utils/navigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component {
  state = { broken: false };

  static getDerivedStateFromError() {
    return { broken: true };
  }

  render() {
    if (!this.state.broken) return this.props.children;
    return (
      <View className="flex-1 bg-page">
        <EmptyState icon="hammer-outline" title="This screen hit a fault" text="Nothing that you saved is lost.">
          <Button label="Retry" icon="refresh" onPress={() => this.setState({ broken: false })} />
          <Button label="Go back" look="plain" onPress={() => goBack('/projects')} />
        </EmptyState>
      </View>
    );
  }
}

/** A navigator's `screenLayout`: a fault in one screen leaves the others working. */
export const withErrorBoundary = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;
