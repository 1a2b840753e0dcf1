import {
  type NavigationAction,
  type NavigatorScreenParams,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { StackScreenProps, TabParamList } from '../navigation/routes';

type TabDestination = NavigatorScreenParams<TabParamList>;

export interface LeaveGuard {
  /** True while an attempt to leave waits for the user's decision. */
  isLeavePending: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Leaves for `destination` without asking. */
  leaveToTab(destination: TabDestination): void;
}

/** While `shouldAsk` is true, intercepts the close button and Android's back button. */
export function useLeaveGuard(shouldAsk: boolean): LeaveGuard {
  const navigation = useNavigation<StackScreenProps<'LogBrew'>['navigation']>();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const [destination, setDestination] = useState<TabDestination | null>(null);

  usePreventRemove(shouldAsk && destination === null, ({ data }) => {
    Keyboard.dismiss();
    if (navigation.isFocused()) {
      setPendingAction(data.action);
    } else {
      // A brew that ended meanwhile opened its own form above this one. Only that form closes.
      navigation.pop();
    }
  });

  // An effect, so that the guard is already off when the navigation starts.
  useEffect(() => {
    if (destination !== null) {
      navigation.popTo('Tabs', destination);
    }
  }, [destination, navigation]);

  return {
    isLeavePending: pendingAction !== null && destination === null,
    confirmLeave() {
      setPendingAction(null);
      if (pendingAction !== null) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelLeave: () => setPendingAction(null),
    leaveToTab: setDestination,
  };
}
