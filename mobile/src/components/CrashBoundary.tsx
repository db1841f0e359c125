import { t } from 'i18next';
import { Component, type ReactNode } from 'react';

import Page from './Page';
import StateMessage from './StateMessage';

interface State {
  crashed: boolean;
}

/** Sits below the store, so a trip keeps its voice guidance while a screen is down. */
export default class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <StateMessage
          state="error"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('retry'), onPress: () => this.setState({ crashed: false }) }}
        />
      </Page>
    );
  }
}
