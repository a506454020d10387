import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { StateView } from '@/components/StateView';
import { i18n } from '@/i18n';

type Props = { onError: (error: Error) => void; children: ReactNode };
type State = { hasError: boolean };

/** Replaces `children` after a render error. Its button mounts them again from their initial state. */
export class ErrorBoundary extends Component<Props, State> {
  state = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 bg-background">
        <StateView
          icon={TriangleAlert}
          tone="red"
          title={i18n.t('states.crashTitle')}
          message={i18n.t('states.crashMessage')}
          action={{ label: i18n.t('states.crashAction'), onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
