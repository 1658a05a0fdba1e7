export { default } from "@/screens/QuizScreen";
