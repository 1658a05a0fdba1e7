export { default } from "@/screens/OnboardingStepsScreen";
