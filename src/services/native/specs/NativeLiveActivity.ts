import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `payloadJson` is an `ActivityPayload`. Also resolves when the system refuses the activity. */
  syncActivity(payloadJson: string): Promise<void>;
  endActivity(): Promise<void>;
}

/** Null on Android, which does not implement the module. */
export const NativeLiveActivity = TurboModuleRegistry.get<Spec>('NativeLiveActivity');
