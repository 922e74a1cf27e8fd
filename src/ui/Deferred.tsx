import { useDeferredValue, type ReactNode } from "react";

/** Draws its children a moment after the rest, so that what is out of sight never delays a tap. */
export function Deferred({
  urgent,
  children,
}: {
  urgent?: boolean;
  children: ReactNode;
}): ReactNode {
  const later = useDeferredValue(children, null);
  return urgent ? children : later;
}
