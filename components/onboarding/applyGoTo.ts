import { router } from "expo-router";

export const applyGoTo = {
  steps: (): void => router.dismissTo("/apply"),
  details: (): void => router.navigate("/apply/details"),
  documents: (): void => router.navigate("/apply/documents"),
  training: (): void => router.navigate("/apply/training"),
  backToTraining: (): void => router.dismissTo("/apply/training"),
  lesson: (id: string): void => router.navigate(`/apply/lesson/${id}`),
  backToLesson: (id: string): void => router.dismissTo(`/apply/lesson/${id}`),
  quiz: (id: string): void => router.navigate(`/apply/quiz/${id}`),
  status: (): void => router.navigate("/apply/status"),
};
