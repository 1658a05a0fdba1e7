export { default } from "@/screens/SignInScreen";
