import { readdir, readFile, stat } from "node:fs/promises";
import { join } from "node:path";
import { firstProblem } from "@/server/http/fields";
import { PACKAGE_ROOT } from "@/server/util/paths";
import { imageNamesIn, LESSON_LIMITS, lessonInput, type LessonFile } from "./lessonInput";

export const DEFAULT_LESSONS: string = join(PACKAGE_ROOT, "lessons");

const LESSON_NAME = /^(\d+)-(.+)\.md$/;
const IMAGE_NAME = /^[\w-][\w.-]*$/;
const OPTION = /^[-*] \[([ xX])\] (.+)$/;

async function readSmall(path: string): Promise<Buffer> {
  const { imageBytes } = LESSON_LIMITS;
  if ((await stat(path)).size > imageBytes)
    throw new Error(`${path} is over ${imageBytes / 1024} KB.`);
  return readFile(path);
}

function readQuiz(lines: string[], start: number): LessonFile["questions"] {
  const questions: { line: number; text: string; options: string[]; ticked: number[] }[] = [];
  for (let index = start; index < lines.length; index++) {
    const text = lines[index]!.trim();
    const option = OPTION.exec(text);
    const open = questions.at(-1);
    if (text.startsWith("### ")) {
      questions.push({ line: index + 1, text: text.slice(4), options: [], ticked: [] });
    } else if (option && open) {
      if (option[1] !== " ") open.ticked.push(open.options.length);
      open.options.push(option[2]!);
    } else if (text) {
      throw new Error(`line ${index + 1}: Expected "### Question" or "- [ ] Option".`);
    }
  }
  return questions.map(({ line, text, options, ticked }) => {
    if (ticked.length !== 1) throw new Error(`line ${line}: Mark exactly one option with [x].`);
    return { text, options, answerIndex: ticked[0]! };
  });
}

async function readLesson(folder: string, file: string, id: string): Promise<LessonFile> {
  const bytes = await readSmall(join(folder, file));
  const lines = new TextDecoder("utf-8", { fatal: true }).decode(bytes).trimEnd().split(/\r?\n/);
  const quizAt = lines.findIndex((line) => line.trim() === "## Quiz");
  if (!lines[0]?.startsWith("# ")) throw new Error('line 1: Expected "# Title".');
  if (quizAt < 0) throw new Error('It has no "## Quiz" heading.');

  const body = lines.slice(1, quizAt).join("\n").trim();
  const images: LessonFile["images"] = [];
  for (const name of imageNamesIn(body).slice(0, LESSON_LIMITS.images + 1)) {
    if (!IMAGE_NAME.test(name))
      throw new Error(`The image "${name}" must be a file in this folder.`);
    images.push({ name, base64: (await readSmall(join(folder, name))).toString("base64") });
  }
  const lesson = {
    id,
    title: lines[0].slice(2),
    body,
    questions: readQuiz(lines, quizAt + 1),
    images,
  };
  const { error } = lessonInput.safeParse(lesson);
  if (error) throw new Error(firstProblem(error));
  return lesson;
}

/** Reads every NUMBER-ID.md of a folder, in the order of the numbers. */
export async function readLessonFolder(folder: string): Promise<LessonFile[]> {
  const names = (await readdir(folder)).filter((name) => /^[^.].*\.md$/i.test(name));
  if (names.length === 0)
    throw new Error(`${folder} has no lessons. Name them like 1-safe-riding.md.`);
  names.sort((a, b) => a.localeCompare(b, "en", { numeric: true }));
  const lessons: LessonFile[] = [];
  for (const name of names) {
    try {
      // Skipping a misnamed file would remove its lesson, and the scores on it.
      const id = LESSON_NAME.exec(name)?.[2];
      if (!id) throw new Error("Name a lesson like 1-safe-riding.md.");
      lessons.push(await readLesson(folder, name, id));
    } catch (cause) {
      throw new Error(`${name}: ${(cause as Error).message}`, { cause });
    }
  }
  return lessons;
}
