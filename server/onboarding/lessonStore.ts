import { hash, randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { eq, sql } from "drizzle-orm";
import { documentTypeOf } from "@/domain/onboardingDocuments";
import { LESSON_IMAGES } from "@/domain/onboardingLessons";
import type { Database, Db } from "@/server/db/database";
import { lessonImages, lessons, trainingProgress } from "@/server/db/schema";
import { DEFAULT_LESSONS, readLessonFolder } from "./lessonFiles";
import { IMAGE_LINK, lessonSet, type LessonInput } from "./lessonInput";

export interface LessonChange {
  id: string;
  title: string;
  change: "added" | "kept" | "quiz_changed" | "removed";
  scoresCleared: number;
}

/** Holds off other writers and grading, but not readers. */
async function lockLessons(tx: Db): Promise<void> {
  await tx.execute(sql`lock table ${lessons} in exclusive mode`);
}

/** Stores a lesson's images and returns its body, pointing at them. */
async function storeImages(tx: Db, { body, images }: LessonInput): Promise<string> {
  const paths = new Map<string, string>();
  for (const { name: link, base64: bytes } of images) {
    const contentType = documentTypeOf(bytes)!;
    const name = `${hash("sha256", bytes).slice(0, 32)}.${contentType.replace("image/", "")}`;
    await tx
      .insert(lessonImages)
      .values({ name, contentType, base64: bytes.toString("base64") })
      .onConflictDoNothing();
    paths.set(link, LESSON_IMAGES + name);
  }
  return body.replace(
    IMAGE_LINK,
    (_all, start: string, link: string) => `${start}${paths.get(link)})`,
  );
}

async function clearScores(tx: Db, lessonId: string): Promise<number> {
  const theirs = eq(trainingProgress.lessonId, lessonId);
  const scores = await tx.$count(trainingProgress, theirs);
  await tx.delete(trainingProgress).where(theirs);
  return scores;
}

/** Makes these the only lessons. Scores stand where the id and the quiz are the same. */
export async function replaceLessons(tx: Db, wanted: LessonInput[]): Promise<LessonChange[]> {
  await lockLessons(tx);
  const before = new Map((await tx.select().from(lessons)).map((lesson) => [lesson.id, lesson]));
  await tx.delete(lessonImages);
  const changes: LessonChange[] = [];
  for (const [index, lesson] of wanted.entries()) {
    const { id, title, questions } = lesson;
    const old = before.get(id);
    before.delete(id);
    const kept = old !== undefined && isDeepStrictEqual(old.questions, questions);
    const row = {
      order: index + 1,
      title,
      body: await storeImages(tx, lesson),
      questions,
      quizVersion: kept ? old.quizVersion : randomUUID(),
    };
    await tx
      .insert(lessons)
      .values({ id, ...row })
      .onConflictDoUpdate({ target: lessons.id, set: row });
    const change = kept ? "kept" : old ? "quiz_changed" : "added";
    changes.push({ id, title, change, scoresCleared: kept ? 0 : await clearScores(tx, id) });
  }
  for (const { id, title } of before.values()) {
    changes.push({ id, title, change: "removed", scoresCleared: await clearScores(tx, id) });
    await tx.delete(lessons).where(eq(lessons.id, id));
  }
  return changes;
}

/** Gives a new server its lessons. An operator cannot leave none, so theirs are never overwritten. */
export async function seedLessons(database: Database): Promise<void> {
  if ((await database.db.$count(lessons)) > 0) return;
  const defaults = lessonSet.parse({ lessons: await readLessonFolder(DEFAULT_LESSONS) });
  await database.transaction(async (tx) => {
    await lockLessons(tx);
    if ((await tx.$count(lessons)) === 0) await replaceLessons(tx, defaults.lessons);
  });
}
