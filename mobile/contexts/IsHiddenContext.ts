import { createContext, type RefObject } from 'react';

/** Whether the mounted screen is off screen. It is a ref, so that a change renders no control again. */
export const IsHiddenContext = createContext<RefObject<boolean>>({ current: false });
