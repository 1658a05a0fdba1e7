import type { ReactElement } from "react";
import RoleGuard from "@/components/RoleGuard";
import LocationDeniedSheet from "@/components/run/LocationDeniedSheet";
import ScreenStack from "@/components/ui/ScreenStack";
import { useDraftUpkeep } from "@/hooks/useDraftUpkeep";

// A stop opened by a reload still has Today's Run behind it.
export const unstable_settings = { anchor: "(tabs)" };

function RiderStack(): ReactElement {
  useDraftUpkeep();
  return (
    <>
      <ScreenStack />
      <LocationDeniedSheet />
    </>
  );
}

export default function RiderLayout(): ReactElement {
  return (
    <RoleGuard allow="rider">
      <RiderStack />
    </RoleGuard>
  );
}
