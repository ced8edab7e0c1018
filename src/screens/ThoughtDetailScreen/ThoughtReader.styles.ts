import { landscapePalettes, sceneColors } from "src/style/colors";
import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";
import { fontFamily, getMaxFontScale, type TextVariant, typography } from "src/style/typography";

const SYSTEM_FONT = `-apple-system, Roboto, "Segoe UI", sans-serif`;

const { sky, sun, farHill, middleHill, nearHill } = landscapePalettes.dawn;

/** The verse card's scene from near to far, in gradients because the document loads no image. */
const LANDSCAPE_LAYERS = [
  `radial-gradient(90vw 12vw at 30vw 52vw, ${nearHill} 98%, transparent)`,
  `radial-gradient(70vw 20vw at 78vw 53vw, ${middleHill} 99%, transparent)`,
  `radial-gradient(60vw 22vw at 14vw 51vw, ${farHill} 99%, transparent)`,
  `radial-gradient(7vw 7vw at 52vw 30vw, ${sun} 97%, transparent)`,
  `linear-gradient(${sky[0]}, ${sky[1]} 22vw, ${sky[2]} 36vw)`,
].map((gradient) => `${gradient} top / 100% 46vw no-repeat`);

/** Returns the CSS for `buildThoughtHtml`. `fontScale` is the system text size. */
export function createStyleSheet({ colors }: AppTheme, fontScale: number): string {
  function formatFont(variant: TextVariant): string {
    const style = typography[variant];
    const scale = Math.min(fontScale, getMaxFontScale(variant));
    const family = "fontFamily" in style ? `${style.fontFamily}, serif` : SYSTEM_FONT;
    const weight = "fontWeight" in style ? style.fontWeight : "400";
    return `font: ${weight} ${style.fontSize * scale}px/${style.lineHeight * scale}px ${family};`;
  }

  return `
    html { background: ${colors.background}; -webkit-text-size-adjust: none; }
    body {
      ${formatFont("article")}
      margin: 0;
      padding: ${spacing.xs}px ${spacing.xl}px ${spacing.xxl}px;
      color: ${colors.text};
      overflow-wrap: break-word;
    }
    p, ul, ol, pre, table { margin: 0 0 ${spacing.lg}px; }
    h1 { ${formatFont("screenTitle")} margin: ${spacing.sm}px 0 ${spacing.xl}px; }
    h2, h3, h4, h5, h6 { ${formatFont("sectionTitle")} margin: ${spacing.xxl}px 0 ${spacing.sm}px; }
    em { font-family: ${fontFamily.serifItalic}, serif; font-style: normal; }
    a { color: ${colors.accent}; }
    pre { white-space: pre-wrap; }
    hr { margin: ${spacing.xxl}px 0; border: 0; border-top: ${size.border}px solid ${colors.border}; }
    blockquote {
      margin: ${spacing.xl}px 0;
      padding-left: ${spacing.lg}px;
      border-left: ${spacing.xxs}px solid ${colors.accent};
      font-family: ${fontFamily.serifItalic}, serif;
    }
    blockquote p { margin-bottom: ${spacing.sm}px; }
    .caption, figcaption, blockquote p + p:last-child {
      ${formatFont("caption")}
      margin: 0;
      color: ${colors.accent};
      letter-spacing: ${typography.caption.letterSpacing}px;
      text-transform: uppercase;
    }
    footer {
      ${formatFont("secondary")}
      margin-top: ${spacing.xxl}px;
      padding-top: ${spacing.lg}px;
      border-top: ${size.border}px solid ${colors.border};
      color: ${colors.textSecondary};
    }
    figure {
      margin: 0;
      padding: 50vw ${spacing.xl}px ${spacing.xxl}px;
      border-radius: calc(50vw - ${spacing.xl}px) calc(50vw - ${spacing.xl}px) ${radius.card}px ${radius.card}px;
      background: ${LANDSCAPE_LAYERS.join(", ")}, ${nearHill};
      color: ${sceneColors.text};
      text-align: center;
    }
    figure p { ${formatFont("quote")} }
    figcaption { color: ${sceneColors.accent}; }
  `;
}
