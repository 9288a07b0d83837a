/** What the widgets show from `start` (epoch milliseconds) until the next entry. */
export interface WidgetEntry {
  start: number;
}

export interface WidgetSnapshot {
  entries: WidgetEntry[];
}
