import type { ReactElement } from "react";
import RoleGuard from "@/components/RoleGuard";

export default function GuestLayout(): ReactElement {
  return <RoleGuard allow="guest" />;
}
