export { default } from "@/screens/BranchBoardScreen";
