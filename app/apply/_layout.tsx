import type { ReactElement } from "react";
import ApplicantShell from "@/components/onboarding/ApplicantShell";
import RoleGuard from "@/components/RoleGuard";

// A step opened by a reload still has the checklist behind it.
export const unstable_settings = { anchor: "index" };

export default function ApplicantLayout(): ReactElement {
  return (
    <RoleGuard allow="applicant">
      <ApplicantShell />
    </RoleGuard>
  );
}
