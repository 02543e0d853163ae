import {Component} from 'react';
import {ErrorState, Screen} from '../../components';

/** Offers Retry after an error during rendering, instead of closing the app. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          error={{code: 'unexpected'}}
          onRetry={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
