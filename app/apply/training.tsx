export { default } from "@/screens/TrainingModuleScreen";
