import { z } from "zod";
import { documentTypeOf } from "@/domain/onboardingDocuments";
import * as field from "@/server/http/fields";

export const LESSON_LIMITS = {
  lessons: 30,
  body: 20_000,
  questions: 30,
  options: 6,
  images: 10,
  imageBytes: 512 * 1024,
  /** Of the whole request, images included. */
  requestBytes: 16 * 1024 * 1024,
} as const;

/** `![what it shows](NAME)`. */
export const IMAGE_LINK = /(!\[[^[\]\n]*\]\()([^()\n]*)\)/g;

export const imageNamesIn = (body: string): string[] => [
  ...new Set([...body.matchAll(IMAGE_LINK)].map((link) => link[2]!)),
];

export const lessonId = z
  .string()
  .regex(/^[a-z\d][a-z\d-]{0,59}$/, "Use up to 60 small letters, digits and hyphens");

const question = z
  .object({
    text: field.filledText(500),
    options: field.list(field.filledText(300), LESSON_LIMITS.options, 2),
    answerIndex: z.int().min(0),
  })
  .refine(({ options, answerIndex }) => answerIndex < options.length, "No option is the answer");

const image = z.object({
  name: z.string().max(200),
  base64: z
    .string()
    .transform((text) => Buffer.from(text, "base64"))
    .refine(
      (bytes) => bytes.length <= LESSON_LIMITS.imageBytes,
      `An image can be at most ${LESSON_LIMITS.imageBytes / 1024} KB`,
    )
    .refine(
      (bytes) => documentTypeOf(bytes)?.startsWith("image/"),
      "An image must be a JPEG or PNG",
    ),
});

export const lessonInput = z
  .object({
    id: lessonId,
    title: field.filledText(100),
    body: field.filledText(LESSON_LIMITS.body),
    questions: field.list(question, LESSON_LIMITS.questions, 1),
    images: field.list(image, LESSON_LIMITS.images).default([]),
  })
  .superRefine(({ body, images }, check) => {
    const absent = imageNamesIn(body).find((link) => !images.some(({ name }) => name === link));
    if (absent === undefined) return;
    check.addIssue({ code: "custom", path: ["images"], message: `"${absent}" is missing` });
  });

export const lessonSet = z.object({
  lessons: field
    .list(lessonInput, LESSON_LIMITS.lessons, 1)
    .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, "Two have the same id"),
});

export type LessonInput = z.output<typeof lessonInput>;

/** A lesson as it is sent to the operator's route. */
export type LessonFile = Omit<LessonInput, "images"> & {
  images: { name: string; base64: string }[];
};
