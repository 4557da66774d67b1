import {Component, type ReactNode} from 'react';
import {forgetQueries} from '../features/api/http/savedQueries';
import {CrashScreen} from '../screens/CrashScreen';

type CrashBoundaryProps = {onCrash: (error: Error) => void; children: ReactNode};

/** A message can quote a product, a search or an address, so only the kind and the frames go. */
const withoutMessage = (thrown: unknown): Error => {
  if (!(thrown instanceof Error)) return new Error('A value that is not an Error was thrown');
  const report = new Error(thrown.name);
  report.stack = thrown.stack?.replace(thrown.message, '');
  return report;
};

export class CrashBoundary extends Component<CrashBoundaryProps, {hasCrashed: boolean}> {
  state = {hasCrashed: false};

  static getDerivedStateFromError(): {hasCrashed: boolean} {
    return {hasCrashed: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash(withoutMessage(error));
  }

  // A saved reply may be what broke the screen, and would break it again.
  restart = async (): Promise<void> => {
    await Promise.allSettled([forgetQueries()]);
    this.setState({hasCrashed: false});
  };

  render(): ReactNode {
    return this.state.hasCrashed ? <CrashScreen onRestart={this.restart} /> : this.props.children;
  }
}
