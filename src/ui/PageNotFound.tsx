import type { ReactElement } from "react";
import { DeadEnd } from "@/ui/DeadEnd";

export function PageNotFound(): ReactElement {
  return <DeadEnd title="Page not found" text="This link does not lead anywhere in Foreshore." />;
}
