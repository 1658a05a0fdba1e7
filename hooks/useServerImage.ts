import { useEffect, useState } from "react";
import type { ImageSourcePropType } from "react-native";
import { openRemoteImage } from "@/lib/remoteImage";
import { serverUrl } from "@/lib/serverUrl";
import { useSessionStore } from "@/store/sessionStore";

interface ServerImage {
  /** Null while it loads, and after a failure. */
  source: ImageSourcePropType | null;
  failed: boolean;
  /** Give this to the Image: on a phone it is the Image that fetches. */
  onError(): void;
  retry(): void;
}

/** An image that the server gives only to a signed-in user, by its path: `/files/REF`. */
export function useServerImage(path: string): ServerImage {
  const token = useSessionStore((session) => session.token);
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<{ request: string; source: ImageSourcePropType | null }>();
  const request = `${tries} ${path}`;

  useEffect(() => {
    if (!token) return undefined;
    let wanted = true;
    const opening = openRemoteImage(serverUrl() + path, { Authorization: `Bearer ${token}` }).catch(
      () => null,
    );
    void opening.then((image) => wanted && setAnswer({ request, source: image?.source ?? null }));
    return () => {
      wanted = false;
      void opening.then((image) => image?.release());
    };
  }, [path, request, token]);

  const current = answer?.request === request ? answer : undefined;
  return {
    source: current?.source ?? null,
    failed: current?.source === null,
    onError: () => setAnswer({ request, source: null }),
    retry: () => setTries(tries + 1),
  };
}
