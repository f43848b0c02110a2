import { useContext, useId, useLayoutEffect, type PropsWithChildren } from 'react';
import { OverlayContext } from '@/contexts/OverlayContext';
import { useTouchGuard } from '@/contexts/TouchGuardContext';
import { useBackButton } from '@/hooks/useBackButton';
import { OverlayFrame, type OverlayFrameProps } from './OverlayFrame';

/** While mounted, shows its children above every screen and takes Android's back button. */
export function Overlay(props: PropsWithChildren<OverlayFrameProps>): null {
  const overlayId = useId();
  const setOverlay = useContext(OverlayContext);
  const guardTouches = useTouchGuard();

  useBackButton(() => {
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

  return null;
}
