import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import type { Slot } from "@/domain/onboarding";
import { DOCUMENT_LABELS } from "@/domain/onboardingDocuments";
import ProgressBadge from "./ProgressBadge";

interface DocumentCardProps {
  slot: Slot;
  waiting: boolean;
  children?: ReactNode;
}

/** A document's name, status and rejection reason, for the applicant and for staff. */
export default function DocumentCard({ slot, waiting, children }: DocumentCardProps): ReactElement {
  const { kind, document } = slot;
  const decided = document && document.status !== "uploaded";
  return (
    <Card role="group" aria-label={DOCUMENT_LABELS[kind]}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="heading" role="heading" aria-level={2} className="grow">
          {DOCUMENT_LABELS[kind]}
        </Text>
        <View className="max-w-full flex-row flex-wrap gap-x-2 gap-y-1">
          {(decided || !waiting) && <ProgressBadge state={document?.status ?? "missing"} />}
          {waiting && <ProgressBadge state="waiting" />}
        </View>
      </View>
      {document?.status === "rejected" && <Text color="danger">{document.reason}</Text>}
      {children}
    </Card>
  );
}
