import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { IS_ANDROID } from '../utils/platform';

/** Gives Android's Back to `onBack` while `isActive`. The last caller to become active comes first. */
export default function useBackButton(onBack, isActive = true) {
  const goBack = useEffectEvent(() => onBack());

  useEffect(() => {
    if (!IS_ANDROID || !isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
