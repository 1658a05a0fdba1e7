import type { ReactElement } from "react";
import RoleGuard from "@/components/RoleGuard";

// A run opened by a reload still has the board behind it.
export const unstable_settings = { anchor: "index" };

export default function StaffLayout(): ReactElement {
  return <RoleGuard allow="staff" />;
}
