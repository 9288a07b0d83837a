import type { ScoreBand } from '../domain/scoreBand';

// ios/HighseatWidgets/WidgetSnapshot.swift decodes these types. Change both files together.

export type WidgetSize = 'small' | 'medium';

export type WidgetIcon =
  | 'morning'
  | 'evening'
  | 'night'
  | 'thunderstorm'
  | 'gusts'
  | 'fog'
  | 'stale'
  | 'lock'
  | 'location';

export interface WidgetLine {
  icon: WidgetIcon | null;
  text: string;
}

/** One score ring with the text above and below it. */
export interface WidgetDay {
  heading: string | null;
  /** Null, like `band`, for a date without weather data. */
  score: number | null;
  band: ScoreBand | null;
  lines: WidgetLine[];
}

interface WidgetMessage {
  icon: WidgetIcon;
  title: string;
  body: string;
}

/** A header above a row of `days` and `message`. Each text is translated and formatted. */
export interface WidgetContent {
  title: string;
  caption: string;
  days: WidgetDay[];
  message: WidgetMessage | null;
  accessibilityLabel: string;
}

/** What the widgets show from `start` (epoch milliseconds) until the next entry. */
export interface WidgetEntry extends Record<WidgetSize, WidgetContent> {
  start: number;
}

export interface WidgetSnapshot {
  /** Ascending by `start`. The last entry has no date and no score, so it never expires. */
  entries: WidgetEntry[];
}
