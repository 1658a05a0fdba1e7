import { Redirect } from "expo-router";
import { Fragment, type ReactElement, type ReactNode } from "react";
import type { Role } from "@/domain/account";
import { useSessionStore } from "@/store/sessionStore";
import ScreenStack from "./ui/ScreenStack";

type Visitor = Role | "guest";

const HOMES = { guest: "/sign-in", rider: "/run", staff: "/staff", applicant: "/apply" } as const;

interface RoleGuardProps {
  /** Everyone else is sent to their own home. With none, everyone is. */
  allow?: Visitor;
  /** A ScreenStack, unless given. */
  children?: ReactNode;
}

export default function RoleGuard({ allow, children }: RoleGuardProps): ReactElement {
  const user = useSessionStore((session) => (session.status === "signedIn" ? session.user : null));
  const visitor = user?.role ?? "guest";
  if (visitor !== allow) return <Redirect href={HOMES[visitor]} />;
  // Keyed, so that nothing typed by one user is still on screen for the next.
  return <Fragment key={user?.id}>{children ?? <ScreenStack />}</Fragment>;
}
