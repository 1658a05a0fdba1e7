import { eq } from "drizzle-orm";
import { z } from "zod";
import { LESSON_IMAGES } from "@/domain/onboardingLessons";
import type { Context } from "@/server/context";
import { lessonImages } from "@/server/db/schema";
import { userOf, type App } from "@/server/http/access";
import { notFound } from "@/server/http/errors";
import * as field from "@/server/http/fields";
import { LESSON_LIMITS, lessonId, lessonSet } from "./lessonInput";
import { replaceLessons } from "./lessonStore";
import { gradeQuiz, listLessons } from "./training";

const gradeRequest = z.object({
  answers: field.list(z.int().min(0), LESSON_LIMITS.questions),
  quizVersion: field.id.optional(),
});

export function lessonRoutes(app: App, { database }: Context): void {
  app.get(
    "/lessons",
    { config: { access: ["applicant", "rider", "staff", "operator"] } },
    async () => ({ lessons: await listLessons(database.db) }),
  );

  // Open, because a Markdown image carries no token, and lasting, so that it shows offline.
  app.get(
    `${LESSON_IMAGES}:name`,
    {
      config: { access: "anyone" },
      schema: { params: z.object({ name: field.text(100) }) },
    },
    async ({ params }, reply) => {
      const [image] = await database.db
        .select()
        .from(lessonImages)
        .where(eq(lessonImages.name, params.name));
      if (!image) throw notFound("That image");
      return reply
        .type(image.contentType)
        .header("cache-control", "public, max-age=31536000, immutable")
        .send(Buffer.from(image.base64, "base64"));
    },
  );

  app.post(
    "/lessons/:id/grade",
    {
      config: { access: ["applicant"] },
      schema: { params: z.object({ id: lessonId }), body: gradeRequest },
    },
    (request) =>
      database.transaction((tx) =>
        gradeQuiz(tx, userOf(request).id, request.params.id, request.body),
      ),
  );

  app.put(
    "/admin/lessons",
    {
      config: { access: ["operator"] },
      bodyLimit: LESSON_LIMITS.requestBytes,
      schema: { body: lessonSet },
    },
    async ({ body }) => ({
      changes: await database.transaction((tx) => replaceLessons(tx, body.lessons)),
    }),
  );
}
