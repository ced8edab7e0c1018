import { createStyleSheet } from "src/screens/ThoughtDetailScreen/ThoughtReader.styles";
import { lightTheme } from "src/style/themes";

it.each([
  [1, "19px"],
  [1.5, "28.5px"],
  [3, "38px"],
])("at fontScale %d sets the body text to %s", (fontScale, expectedSize) => {
  const [, fontSize] = /body {\s*font: 400 ([\d.]+px)/.exec(
    createStyleSheet(lightTheme, fontScale),
  );

  expect(fontSize).toBe(expectedSize);
});
