import {Component} from 'react';
import Button from '../common/Button';
import MessageScreen from './MessageScreen';

export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.logger.logError('A screen failed to render', error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <MessageScreen
        title="That screen didn’t open"
        message="Your records are just as you left them.">
        <Button
          label="Back to Home"
          onPress={() => this.setState({hasError: false})}
        />
      </MessageScreen>
    );
  }
}
