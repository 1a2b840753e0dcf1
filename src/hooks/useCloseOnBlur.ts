import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `onClose` when the screen loses the focus, because a modal stays above the next screen. */
export function useCloseOnBlur(onClose: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);
}
