export { default } from "@/screens/OnboardingReviewScreen";
