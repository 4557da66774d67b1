import {Component, type ReactNode} from 'react';
import {forgetQueries} from '../features/api/http/savedQueries';
import {CrashScreen} from '../screens/CrashScreen';

type CrashBoundaryProps = {onCrash: (error: Error) => void; children: ReactNode};

export class CrashBoundary extends Component<CrashBoundaryProps, {hasCrashed: boolean}> {
  state = {hasCrashed: false};

  static getDerivedStateFromError(): {hasCrashed: boolean} {
    return {hasCrashed: true};
  }

  componentDidCatch(error: Error): void {
    this.props.onCrash(error);
    // A cached response may have caused the crash, and would cause it again on every launch.
    forgetQueries().catch(this.props.onCrash);
  }

  restart = (): void => this.setState({hasCrashed: false});

  render(): ReactNode {
    return this.state.hasCrashed ? <CrashScreen onRestart={this.restart} /> : this.props.children;
  }
}
