/** Shows a document without scripts or network access, on a transparent background. */
export interface HtmlViewProps {
  /** Names the view for screen readers. */
  label: string;
  bodyHtml: string;
  /** CSS. It may use the font families of `fontFamily`, and must apply the system text size. */
  styleSheet: string;
  /** The view itself never navigates. `url` is unvalidated. */
  onLinkPress: (url: string) => void;
}
