export { default } from "@/screens/LessonScreen";
