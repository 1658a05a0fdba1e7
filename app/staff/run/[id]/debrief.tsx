export { default } from "@/screens/DebriefReviewScreen";
