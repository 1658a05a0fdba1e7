import type { Page } from "@playwright/test";
import { answersFor, LESSONS, pdfBytes } from "@/tests/server/onboarding/applying";
import { button, chooseFile, expect, field, heading, radio } from "./support";

export const DOCUMENTS = [
  "Identity proof",
  "Address proof",
  "Driving licence",
  "Vehicle registration",
];

export const slot = (page: Page, name: string) => page.getByRole("group", { name, exact: true });
export const step = (page: Page, title: string) => button(page, new RegExp(`^${title}, `));
export const pdf = (size?: number) => ({
  name: "scan.pdf",
  mimeType: "application/pdf",
  buffer: pdfBytes(size),
});

export const addFile = (page: Page, name: string, file = pdf()) =>
  chooseFile(page, button(slot(page, name), "Choose file"), file);

/** Completes the open form, without saving it. */
export async function fillDetails(page: Page, branch: { name: string }, vehicle = "Bike") {
  await field(page, "Full name").fill("Imran Shaikh");
  await page.getByLabel("Date of birth").fill("1998-04-12");
  await field(page, "City").fill("Bengaluru");
  await expect(page.getByRole("radiogroup", { name: "Branch" })).toBeVisible();
  if (await page.getByLabel("Find a branch").isVisible())
    await page.getByLabel("Find a branch").fill(branch.name);
  await radio(page, branch.name).click();
  await radio(page, vehicle).click();
}

/** Answers the open quiz of lesson `index` and submits it. */
export async function answerQuiz(page: Page, index: number, correct?: number) {
  const lesson = LESSONS[index]!;
  for (const [number, answer] of answersFor(lesson, correct).entries()) {
    await radio(page, lesson.questions[number]!.options[answer]!).click();
  }
  await button(page, "Submit answers").click();
}

/** From the Branch Board. */
export async function openApplications(page: Page) {
  await button(page, "Menu").click();
  await button(page, /^Onboarding Review/).click();
}

export async function approve(page: Page, name: string) {
  await button(slot(page, name), "Approve").click();
  await expect(slot(page, name)).toContainText("Approved");
}

export async function approveApplication(page: Page) {
  await button(page, "Approve application").click();
  await button(page, "Confirm approval").click();
}

export async function back(page: Page, to: string) {
  await button(page, "Back").click();
  await expect(heading(page, to)).toBeVisible();
}
