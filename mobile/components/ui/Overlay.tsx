import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
} from 'react';
import { BackHandler } from 'react-native';
import { OverlayContext } from '@/contexts/OverlayContext';
import { useTouchGuard } from '@/contexts/TouchGuardContext';
import { OverlayFrame, type OverlayFrameProps } from './OverlayFrame';

/** While mounted, shows its children above every screen and takes Android's back button. */
export function Overlay(props: PropsWithChildren<OverlayFrameProps>): null {
  const overlayId = useId();
  const setOverlay = useContext(OverlayContext);
  const guardTouches = useTouchGuard();
  const handleBackPress = useEffectEvent(() => {
    props.onClose();
    return true;
  });

  useLayoutEffect(() => {
    setOverlay(overlayId, <OverlayFrame {...props} />);
  }, [overlayId, props, setOverlay]);

  useLayoutEffect(() => {
    guardTouches();
    return () => {
      guardTouches();
      setOverlay(overlayId, null);
    };
  }, [guardTouches, overlayId, setOverlay]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return null;
}
