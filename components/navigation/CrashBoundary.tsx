import {Component, type ReactNode} from 'react';
import {reportFault} from '../../platform/crashReports';
import {i18next} from '../../translation';
import {Button, EmptyState, Screen} from '../generic';

/** Keeps a fault in one screen from taking the rest of the app with it. */
export class CrashBoundary extends Component<{children: ReactNode}> {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error: Error) {
    reportFault(error);
  }

  render() {
    const {t} = i18next;
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon="warning"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}>
          <Button
            label={t('common.retry')}
            onPress={() => this.setState({crashed: false})}
          />
        </EmptyState>
      </Screen>
    );
  }
}
