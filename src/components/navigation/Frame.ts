import {
  createContext,
  createElement,
  Fragment,
  use,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

/** A component that the entry point can put around the navigator, inside every provider. */
export const FrameContext = createContext<ComponentType<PropsWithChildren>>(Fragment);

export function Frame({ children }: PropsWithChildren): ReactElement {
  return createElement(use(FrameContext), null, children);
}
