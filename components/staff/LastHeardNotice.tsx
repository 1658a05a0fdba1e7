import type { ReactElement } from "react";
import Notice from "@/components/ui/Notice";
import { PING_INTERVAL_MS } from "@/domain/track";
import { useLiveRider, useServerNow } from "@/hooks/useStaffData";
import { heardLabel } from "@/utils/staffWords";
import type { OfRun } from "./WithRun";

const SILENCE_MS = 3 * PING_INTERVAL_MS;

export default function LastHeardNotice({ detail }: OfRun): ReactElement {
  const { heardAt } = useLiveRider(detail.rider);
  const now = useServerNow();
  const silent = !heardAt || now - Date.parse(heardAt) > SILENCE_MS;
  return (
    <Notice
      tone={silent ? "warning" : "info"}
      title={heardLabel(heardAt, now)}
      message={
        silent ? "A rider without a network may already have delivered some of these." : null
      }
    />
  );
}
