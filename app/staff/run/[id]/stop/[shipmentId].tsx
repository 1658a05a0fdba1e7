export { default } from "@/screens/StopProofScreen";
