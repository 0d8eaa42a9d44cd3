import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
    hasError: boolean;
}

/** Replaces a tree that failed to render with a screen that can mount it again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
    override state: ErrorBoundaryState = { hasError: false };

    static getDerivedStateFromError(): ErrorBoundaryState {
        return { hasError: true };
    }

    override componentDidCatch(): void {
        // An error during launch would otherwise stay behind the splash screen.
        SplashScreen.hide();
    }

    override render() {
        if (!this.state.hasError) return this.props.children;
        return (
            <Screen>
                <EmptyState
                    icon="alert-circle-outline"
                    title="Something went wrong"
                    message="Leeside could not show that screen. Everything you saved is still here."
                    action={{
                        title: 'Try again',
                        onPress: () => this.setState({ hasError: false }),
                    }}
                />
            </Screen>
        );
    }
}
