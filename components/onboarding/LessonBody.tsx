import { useMemo, type ReactElement } from "react";
import { Text as Span, View } from "react-native";
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from "react-native-markdown-display";
import Text from "@/components/ui/Text";
import { FONTS, usePalette } from "@/theme";
import LessonImage from "./LessonImage";

const PARSER = MarkdownIt({ typographer: true }).disable([
  "table",
  "code",
  "fence",
  "backticks",
  "blockquote",
]);
const HEADING = /^heading\d$/;

const plain: RenderFunction = ({ key }, children) => <Span key={key}>{children}</Span>;
const heading: RenderFunction = ({ key }, children) => (
  <View key={key} role="heading" aria-level={2} className="pt-2">
    {children}
  </View>
);
const list: RenderFunction = ({ key }, children) => (
  <View key={key} className="gap-2">
    {children}
  </View>
);

// Drawn with our own Text, so that lessons follow the theme and the phone's text size.
const RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  body: ({ key }, children) => (
    <View key={key} className="gap-3">
      {children}
    </View>
  ),
  paragraph: list,
  bullet_list: list,
  ordered_list: list,
  list_item: ({ key, index }, children, [parent]) => (
    <View key={key} className="flex-row gap-2">
      <Text variant="strong" color="accent" className="min-w-4 text-center">
        {parent?.type === "ordered_list" ? `${index + 1}.` : "•"}
      </Text>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  ),
  textgroup: ({ key }, children, parents) => (
    <Text key={key} variant={parents.some(({ type }) => HEADING.test(type)) ? "heading" : "body"}>
      {children}
    </Text>
  ),
  text: ({ content }) => content,
  softbreak: () => " ",
  link: plain,
  blocklink: list,
  image: ({ key, attributes, children }) => (
    <LessonImage
      key={key}
      path={attributes.src}
      alt={children.map(({ content }) => content).join("")}
    />
  ),
};

export default function LessonBody({ markdown }: { markdown: string }): ReactElement {
  const { line } = usePalette();
  const style = useMemo(
    () =>
      ({
        strong: { fontFamily: FONTS.strong, fontWeight: "normal" },
        hr: { backgroundColor: line },
      }) as const,
    [line],
  );
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={style}>
      {markdown}
    </Markdown>
  );
}
