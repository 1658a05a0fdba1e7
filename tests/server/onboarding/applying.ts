import { randomUUID } from "node:crypto";
import { DOCUMENT_KINDS } from "@/domain/onboardingDocuments";
import { DEFAULT_LESSONS, readLessonFolder } from "@/server/onboarding/lessonFiles";
import { pngBytes } from "@/tests/support/builders";
import { ok } from "@/tests/support/client";
import type { Person, World } from "@/tests/support/world";

export const LESSONS = await readLessonFolder(DEFAULT_LESSONS);

/** Answers with exactly `correct` of them right. */
export function answersFor(lesson: (typeof LESSONS)[number], correct = lesson.questions.length) {
  return lesson.questions.map(({ answerIndex, options }, index) =>
    index < correct ? answerIndex : (answerIndex + 1) % options.length,
  );
}

/** A one-page PDF, different each time, padded to `size` bytes. */
export function pdfBytes(size = 400) {
  const bytes = Buffer.alloc(size, " ");
  bytes.write(
    `%PDF-1.4\n%${randomUUID()}\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n` +
      "2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n" +
      "3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 200]>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n",
  );
  return bytes;
}

export const detailsFor = (branch: { id: string }, overrides: object = {}) => ({
  clientId: randomUUID(),
  name: "Imran Shaikh",
  dateOfBirth: "1998-04-12",
  mobile: "9876543210",
  city: "Bengaluru",
  branchId: branch.id,
  vehicle: "bike",
  ...overrides,
});

export const stateOf = async (person: Person) => (await ok(person.get("/application"))).application;

export const documentOf = (application: any, kind: string) =>
  application.documents.find((document: any) => document.kind === kind);

export const submit = (person: Person) =>
  person.post("/application/submit", { clientId: randomUUID() });

export async function passLessons(person: Person) {
  for (const lesson of LESSONS) {
    await ok(person.post(`/lessons/${lesson.id}/grade`, { answers: answersFor(lesson) }));
  }
}

/** An applicant who has done everything and submitted. The address proof is a PDF. */
export async function addSubmitted(world: World, branch: { id: string }, details: object = {}) {
  const applicant = await world.addApplicant();
  await ok(applicant.post("/application/details", detailsFor(branch, details)));
  for (const kind of DOCUMENT_KINDS) {
    await ok(
      applicant.put(`/documents/${kind}`, kind === "address_proof" ? pdfBytes() : pngBytes()),
    );
  }
  await passLessons(applicant);
  return { applicant, application: (await ok(submit(applicant))).application };
}

const decision = (application: any, overrides: object) => ({
  clientId: randomUUID(),
  submission: application.submission,
  verdict: "approved",
  ...overrides,
});

export const rejection = (reason: string) => ({ verdict: "rejected", reason });

/** Decides the file that this copy of the application shows. */
export function decideDocument(staff: Person, application: any, kind: string, overrides = {}) {
  const { fileRef } = documentOf(application, kind);
  return staff.post(
    `/applications/${application.id}/documents/${kind}/decision`,
    decision(application, { fileRef, ...overrides }),
  );
}

export const decide = (staff: Person, application: any, overrides = {}) =>
  staff.post(`/applications/${application.id}/decision`, decision(application, overrides));

export async function approveDocuments(staff: Person, application: any) {
  for (const kind of DOCUMENT_KINDS) await ok(decideDocument(staff, application, kind));
}
