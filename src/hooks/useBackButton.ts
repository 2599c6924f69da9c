import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * The back handlers inside the nearest modal, oldest first. Android sends the back button to an
 * open modal's `onRequestClose`, and not to `BackHandler`.
 */
export const ModalBackHandlersContext = createContext<Set<() => void> | null>(null);

/** Takes over Android's back button while the component is mounted and `isEnabled`. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const modalHandlers = useContext(ModalBackHandlersContext);
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const handler = (): boolean => {
      handlePress();
      return true;
    };
    if (modalHandlers) {
      modalHandlers.add(handler);
      return () => {
        modalHandlers.delete(handler);
      };
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  }, [isEnabled, modalHandlers]);
}
