import { eq, sql } from "drizzle-orm";
import type { Application } from "@/domain/onboarding";
import { grade, type Grade, type Lesson } from "@/domain/onboardingLessons";
import type { Db } from "@/server/db/database";
import { lessons, trainingProgress } from "@/server/db/schema";
import { HttpError, notFound } from "@/server/http/errors";
import { lockApplication, reviseApplication } from "./applications";

/** The only way that lessons leave the server. Questions are copied field by field, without answers. */
export async function listLessons(db: Db): Promise<Lesson[]> {
  const rows = await db.select().from(lessons).orderBy(lessons.order);
  return rows.map((lesson) => ({
    ...lesson,
    questions: lesson.questions.map(({ text, options }) => ({ text, options })),
  }));
}

/** Only the best score is kept, so a repeat changes nothing. */
export async function gradeQuiz(
  tx: Db,
  userId: string,
  lessonId: string,
  { answers, quizVersion }: { answers: number[]; quizVersion?: string },
): Promise<{ grade: Grade; application: Application }> {
  const application = await lockApplication(tx, userId);
  // Shared lock: the operator cannot change the quiz between its grading and the stored score.
  const [lesson] = await tx.select().from(lessons).where(eq(lessons.id, lessonId)).for("share");
  if (!lesson) throw notFound("That lesson");
  if (quizVersion && quizVersion !== lesson.quizVersion) {
    throw new HttpError(409, "quiz_changed", "This quiz has changed. Answer the new questions.");
  }
  const { questions } = lesson;
  const fits = answers.every((answer, index) => answer < (questions[index]?.options.length ?? 0));
  if (!fits || answers.length !== questions.length) {
    const message = `answers: Choose one option for each of the ${questions.length} questions.`;
    throw new HttpError(400, "invalid", message);
  }

  const result = grade(
    questions.map(({ answerIndex }) => answerIndex),
    answers,
  );
  const best = { bestScore: result.score, passed: result.passed };
  await tx
    .insert(trainingProgress)
    .values({ userId, lessonId, ...best })
    .onConflictDoUpdate({
      target: [trainingProgress.userId, trainingProgress.lessonId],
      set: best,
      setWhere: sql`${trainingProgress.bestScore} < ${result.score}`,
    });
  return { grade: result, application: await reviseApplication(tx, application) };
}
