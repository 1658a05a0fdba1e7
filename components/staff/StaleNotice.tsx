import type { ReactElement } from "react";
import Notice from "@/components/ui/Notice";
import { useSyncStore } from "@/store/syncStore";

interface StaleNoticeProps {
  error: string | null;
  retry: () => void;
}

/** For data that stays on screen after a refresh failed. Offline, the banner says so already. */
export default function StaleNotice({ error, retry }: StaleNoticeProps): ReactElement | null {
  const offline = useSyncStore((sync) => sync.link === "offline");
  if (!error || offline) return null;
  const action = { label: "Try again", onPress: retry };
  return <Notice tone="warning" title="This may be out of date" message={error} action={action} />;
}
