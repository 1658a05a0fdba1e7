import type { ReactElement } from "react";
import BoardList from "@/components/staff/BoardList";
import BoardMenu from "@/components/staff/BoardMenu";
import BoardStatus from "@/components/staff/BoardStatus";
import NotLoaded from "@/components/staff/NotLoaded";
import SyncBanner from "@/components/sync/SyncBanner";
import Screen from "@/components/ui/Screen";
import { useSessionStore } from "@/store/sessionStore";
import { useSyncStore } from "@/store/syncStore";

export default function BranchBoardScreen(): ReactElement {
  const branchName = useSessionStore((session) => session.user?.branchName);
  const rows = useSyncStore((sync) => sync.board.rows);
  const error = useSyncStore((sync) => sync.board.error);
  const offline = useSyncStore((sync) => sync.link === "offline");
  const refresh = useSyncStore((sync) => sync.refresh);
  return (
    <Screen
      title="Branch Board"
      subtitle={branchName}
      scroll={!rows}
      banner={<SyncBanner />}
      headerRight={
        <>
          <BoardStatus />
          <BoardMenu />
        </>
      }
    >
      {rows ? (
        <BoardList rows={rows} />
      ) : (
        <NotLoaded
          what="the board"
          error={error}
          unreachable={offline}
          retry={() => void refresh()}
        />
      )}
    </Screen>
  );
}
