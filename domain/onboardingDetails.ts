import { MOBILE_RULE, tenDigitMobile, type Vehicle } from "./account";
import { LIMITS } from "./limits";

export interface PersonalDetails {
  name: string;
  /** yyyy-mm-dd. */
  dateOfBirth: string;
  /** Where the branch can call. The number that signs in stays as it was registered. */
  mobile: string;
  city: string;
  branchId: string;
  vehicle: Vehicle;
}

/** The form while it is being filled. */
export type TypedDetails = Omit<PersonalDetails, "vehicle"> & { vehicle: Vehicle | null };
export type DetailsProblems = Partial<Record<keyof PersonalDetails, string>>;

export const MINIMUM_AGE = 18;
export const EARLIEST_BIRTH_DATE = "1920-01-01";
export const DETAIL_FIELDS = [
  "name",
  "dateOfBirth",
  "mobile",
  "city",
  "branchId",
  "vehicle",
] as const;

/** Whole years. Someone born on 29 February turns a year older on 1 March. */
export function ageOn(today: string, dateOfBirth: string): number {
  const years = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return today.slice(5) < dateOfBirth.slice(5) ? years - 1 : years;
}

function isCalendarDate(date: string): boolean {
  const time = /^\d{4}-\d\d-\d\d$/.test(date) ? Date.parse(date) : NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date);
}

function birthProblem(date: string, today: string): string | null {
  if (!isCalendarDate(date) || date < EARLIEST_BIRTH_DATE) return "Enter your date of birth.";
  return ageOn(today, date) < MINIMUM_AGE ? `You must be at least ${MINIMUM_AGE} to apply.` : null;
}

function textProblem(text: string, whenEmpty: string): string | null {
  if (text.trim() === "") return whenEmpty;
  return text.length > LIMITS.name ? `Use at most ${LIMITS.name} characters.` : null;
}

/** In the form's order. `today` is India's date. */
export function detailsProblems(details: TypedDetails, today: string): DetailsProblems {
  const problems = {
    name: textProblem(details.name, "Enter your full name."),
    dateOfBirth: birthProblem(details.dateOfBirth, today),
    mobile: tenDigitMobile(details.mobile) ? null : MOBILE_RULE,
    city: textProblem(details.city, "Enter your city."),
    branchId: details.branchId ? null : "Choose a branch.",
    vehicle: details.vehicle ? null : "Choose your vehicle.",
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}

export function sameDetails(saved: PersonalDetails | null, typed: TypedDetails): boolean {
  return saved !== null && DETAIL_FIELDS.every((field) => saved[field] === typed[field]?.trim());
}
