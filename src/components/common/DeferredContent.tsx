import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
  children: ReactNode;
}

/** Mounts artwork, or content below a screen's first view, in an interruptible render after the first frame. */
export default function DeferredContent({
  children,
}: DeferredContentProps): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
