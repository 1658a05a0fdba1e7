import {
  addSubmitted,
  decide,
  decideDocument,
  rejection,
} from "@/tests/server/onboarding/applying";
import { ok } from "@/tests/support/client";
import { addFile, answerQuiz, back, openApplications, pdf, slot, step } from "./onboardingSteps";
import {
  button,
  expect,
  heading,
  inspect,
  radio,
  shown,
  signIn,
  test,
  useLargeText,
} from "./support";

const LONG_NAME = "Venkatanarasimharajuvaripeta Subrahmanyam Chandrashekhar";
const LONG_BRANCH = "Rajarajeshwari Nagar and Kengeri Satellite Town Hub";

test("a new applicant's screens are accessible, light and dark", async ({ page, server }) => {
  test.slow();
  await server.addBranch({ name: LONG_BRANCH });
  await signIn(page, await server.addApplicant());
  await expect(step(page, "Submit")).toBeVisible();
  await inspect(page, "apply-steps");

  await step(page, "Personal details").click();
  await button(page, "Save details").click();
  await expect(shown(page, "Enter your full name.")).toBeVisible();
  await inspect(page, "apply-details");
  await radio(page, "Van").click();
  await inspect(page, "apply-details-end");
  await back(page, "Onboarding Steps");

  await step(page, "Documents").click();
  await addFile(page, "Identity proof");
  await addFile(page, "Address proof", pdf(7 * 1024 * 1024));
  await expect(shown(page, "Not uploaded")).toBeVisible();
  await inspect(page, "apply-documents");
  await back(page, "Onboarding Steps");

  await step(page, "Training").click();
  await inspect(page, "apply-training");
  await button(page, "Open next lesson").click();
  await expect(heading(page, "Before you leave")).toBeVisible();
  await inspect(page, "apply-lesson");
  await button(page, "Take the quiz").click();
  await inspect(page, "apply-quiz");
  await answerQuiz(page, 0, 3);
  await expect(button(page, "Retry")).toBeVisible();
  await inspect(page, "apply-result");
});

test("review and status are accessible with long names and large text", async ({
  page,
  server,
  newPhone,
}) => {
  test.slow();
  const branch = await server.addBranch({ name: `${LONG_BRANCH} 2` });
  const staff = await server.addStaff(branch);
  const { applicant, application } = await addSubmitted(server, branch, { name: LONG_NAME });
  await addSubmitted(server, branch);
  await ok(decideDocument(staff, application, "id_proof"));

  await signIn(page, staff);
  await useLargeText(page);
  await openApplications(page);
  await expect(shown(page, LONG_NAME)).toBeVisible();
  await inspect(page, "review-list");
  await shown(page, LONG_NAME).click();
  await expect(shown(page, "Date of birth")).toBeVisible();
  await inspect(page, "review-details");
  await button(slot(page, "Driving licence"), "Reject").scrollIntoViewIfNeeded();
  await inspect(page, "review-documents");
  await button(slot(page, "Driving licence"), "Reject").click();
  await button(page, "Confirm rejection").click();
  await expect(shown(page, "Give the reason")).toBeVisible();
  await inspect(page, "review-reason");

  await ok(
    decideDocument(staff, application, "address_proof", rejection("This bill is over a year old.")),
  );
  const phone = await newPhone();
  await signIn(phone, applicant);
  await useLargeText(phone);
  await step(phone, "Submit").click();
  await inspect(phone, "apply-status");
  await button(phone, "Replace documents").click();
  await inspect(phone, "apply-replace");

  await ok(decide(staff, application, rejection("Bring a recent address proof.")));
  await phone.goto("/apply");
  await useLargeText(phone);
  await expect(shown(phone, "Bring a recent address proof.")).toBeVisible();
  await inspect(phone, "apply-rejected");
});
