import { useRef, type RefObject } from "react";
import { Keyboard, type ScrollView, type View } from "react-native";

export interface ProblemScroller {
  /** For the Screen. */
  scrollRef: RefObject<ScrollView | null>;
  /** For the View that is the Screen's whole content. */
  formRef: RefObject<View | null>;
  /** A ref for the View around one input. */
  mark: (name: string) => (view: View | null) => void;
  reveal: (name: string) => void;
}

/** Brings an input into view, so that an error below the fold does not look like a dead button. */
export function useScrollToProblem(): ProblemScroller {
  const scrollRef = useRef<ScrollView>(null);
  const formRef = useRef<View>(null);
  const marks = useRef(new Map<string, View | null>());
  return {
    scrollRef,
    formRef,
    mark: (name) => (view) => void marks.current.set(name, view),
    reveal(name) {
      Keyboard.dismiss();
      if (!formRef.current) return;
      marks.current
        .get(name)
        ?.measureLayout(formRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    },
  };
}
