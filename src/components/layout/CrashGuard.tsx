import { Component, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { RescueExport } from '@/components/data/RescueExport';

import { TroublePage } from './TroublePage';

interface CrashState {
  hasCrashed: boolean;
}

/** The app's error boundary. */
export class CrashGuard extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <TroublePage
        icon="bandage-outline"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ hasCrashed: false })} />
        <RescueExport />
      </TroublePage>
    );
  }
}
