export const PASS_MARK = 80;

export interface Question {
  text: string;
  options: string[];
}

export interface Lesson {
  id: string;
  order: number;
  title: string;
  /** Markdown. Its images are paths on the server. */
  body: string;
  questions: Question[];
  /** Random, and new whenever the quiz changes. A hash would give the answers away. */
  quizVersion: string;
}

export interface LessonProgress {
  lessonId: string;
  title: string;
  /** Null until the first try. */
  bestScore: number | null;
  passed: boolean;
}

/** One try. It never says which answers were right. */
export interface Grade {
  correct: number;
  total: number;
  score: number;
  passed: boolean;
}

export const LESSON_IMAGES = "/lessons/images/";

export function grade(answerIndexes: readonly number[], answers: readonly number[]): Grade {
  const total = answerIndexes.length;
  const correct = answerIndexes.filter((right, index) => answers[index] === right).length;
  // Rounded down, so that nothing under the pass mark reads as reaching it.
  const score = Math.floor((correct * 100) / total);
  return { correct, total, score, passed: score >= PASS_MARK };
}

export function answersToPass(total: number): number {
  return Math.ceil((total * PASS_MARK) / 100);
}

export function lessonImagePaths(body: string): string[] {
  return body.match(new RegExp(`${LESSON_IMAGES}[\\w.]+`, "g")) ?? [];
}
