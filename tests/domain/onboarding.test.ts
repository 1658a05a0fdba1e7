import { describe, expect, it } from "vitest";
import { LIMITS } from "@/domain/limits";
import { detailsProblems } from "@/domain/onboardingDetails";
import { sizeProblem } from "@/domain/onboardingDocuments";
import { answersToPass, grade } from "@/domain/onboardingLessons";

const DETAILS = {
  name: "A",
  mobile: "9876543210",
  city: "B",
  branchId: "b",
  vehicle: "van",
} as const;

describe("onboarding rules", () => {
  it.each([
    ["2008-06-15", "2026-06-15", true],
    ["2008-06-15", "2026-06-14", false],
    ["2008-02-29", "2026-02-28", false],
    ["2008-02-29", "2026-03-01", true],
    ["2007-02-29", "2026-03-01", false],
    ["0198-04-12", "2026-03-01", false],
    ["", "2026-03-01", false],
  ])("someone born on %j may apply on %s: %s", (dateOfBirth, today, allowed) => {
    const problems = detailsProblems({ ...DETAILS, dateOfBirth }, today);
    expect(Object.keys(problems)).toEqual(allowed ? [] : ["dateOfBirth"]);
  });

  it("never describes a refused file as exactly the limit", () => {
    expect(sizeProblem(LIMITS.fileBytes)).toBeNull();
    expect(sizeProblem(LIMITS.fileBytes + 1)).toMatch(/5\.1 MB.*5 MB/);
  });

  it("asks for exactly the number of answers that passes", () => {
    for (let total = 1; total <= 30; total++) {
      const right = Array.from({ length: total }, () => 0);
      const passes = (count: number) => grade(right, right.slice(0, count)).passed;
      expect([passes(answersToPass(total) - 1), passes(answersToPass(total))]).toEqual([
        false,
        true,
      ]);
    }
  });
});
