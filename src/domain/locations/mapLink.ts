import { abbreviateDirections } from './directionWords';

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = `${NUMBER},[ +]?${NUMBER}`;
/** Reading `q=48.1,2.5+W` without its letter would mirror the longitude. `o` and `v` can mean west. */
const WEST_SUFFIX = String.raw`(?:°|%c2%b0)?[ +]*[wov]\b`;

/** In order of precedence: a link can hold both a marker and the centre of the view. */
const LINK_PATTERNS = [
  // Google Maps lists the marker of an earlier search before the selected one.
  `!3d${NUMBER}!4d${NUMBER}(?!.*!3d)`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}(?!,)`,
  `/(?:place|search)/${PAIR}(?!,)`,
  `[?&]ll=${PAIR}(?!,)`,
  String.raw`@${PAIR}(?!,\d+,)`,
  String.raw`#map=\d{1,2}/${NUMBER}/${NUMBER}`,
  // In `geo:0,0?q=Kassel`, the pair is a placeholder.
  String.raw`geo: ?(?![0.]+,[0.]+\?.*q=)${PAIR}(?!,\d+,)`,
].map(pattern => new RegExp(String.raw`${pattern}(?!\.?\d|${WEST_SUFFIX})`));

/** Yandex writes the longitude first, and the centre of a route is not its destination. */
const UNSUPPORTED_LINK_PATTERN = /\byandex\.|\/maps\/dir\/[^?]/;

export function containsLink(text: string): boolean {
  return /:\/\/|\bgeo:|\bwww\.|\.[a-z]{2,3}\//i.test(text);
}

/** Returns the position in a map URL or a geo URI as `lat lon`, or null if it holds none. */
export function extractLinkPair(link: string): string | null {
  const decodedLink = abbreviateDirections(
    link.toLowerCase().replace(/%[2-7][0-9a-f]/g, decodeURIComponent),
  );
  if (UNSUPPORTED_LINK_PATTERN.test(decodedLink)) {
    return null;
  }
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(decodedLink);
    if (match) {
      return match.slice(1).join(' ');
    }
  }
  return null;
}
