import type { Command } from "commander";
import type { Lesson } from "@/domain/onboardingLessons";
import { readLessonFolder } from "@/server/onboarding/lessonFiles";
import type { LessonChange } from "@/server/onboarding/lessonStore";
import { clientCommand, connect, type ClientOptions } from "./client";
import { typedPath } from "./options";
import { print, printTable } from "./terminal";

const PROGRESS = `
Applicants keep their scores on a lesson whose id and quiz are unchanged, even if its text,
images or place change. Scores on a changed quiz or a removed lesson are cleared for good.
Riders, and applications that are already with staff, need no new pass.`;

function describe({ change, scoresCleared }: LessonChange): string {
  if (change === "added") return "added";
  if (change === "kept") return "same quiz, scores kept";
  return `${change === "removed" ? "removed" : "quiz changed"}, scores cleared: ${scoresCleared}`;
}

export function addLessonsCommands(program: Command): void {
  const group = program.command("lessons").description("list and replace the training lessons");

  clientCommand(group, "list")
    .description("list the lessons")
    .action(async (options: ClientOptions) => {
      const { lessons } = await connect(options).get<{ lessons: Lesson[] }>("/lessons");
      printTable([
        ["Order", "Id", "Title", "Questions"],
        ...lessons.map(({ order, id, title, questions }) => [
          `${order}`,
          id,
          title,
          `${questions.length}`,
        ]),
      ]);
    });

  clientCommand(group, "replace <folder>")
    .description("replace all lessons with the NUMBER-ID.md files in a folder")
    .addHelpText("after", PROGRESS)
    .action(async (folder: string, options: ClientOptions) => {
      const body = { lessons: await readLessonFolder(typedPath(folder)) };
      const client = connect(options);
      const { changes } = await client.send<{ changes: LessonChange[] }>(
        "PUT",
        "/admin/lessons",
        body,
      );
      printTable([
        ["Id", "Title", "Result"],
        ...changes.map((change) => [change.id, change.title, describe(change)]),
      ]);
      if (changes.some(({ change }) => change === "added" || change === "quiz_changed")) {
        print("Applicants who have yet to submit must pass the added and changed lessons.");
      }
    });
}
