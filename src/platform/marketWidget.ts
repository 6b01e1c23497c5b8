/**
 * Everything that the widget shows, already translated. It holds no null, which iOS cannot store
 * in `UserDefaults`: an absent part is omitted.
 */
export interface MarketSnapshot {
  /** The route that a tap opens. */
  path: string;
  title: string;
  /** The bottom line: the new matches, or what to do next. */
  message: string;
  isMessageHighlighted: boolean;
  accessibilityLabel: string;
  figures?: MarketFigures;
}

export interface MarketFigures {
  price: string;
  trend: string;
  trendDirection: 'up' | 'down' | 'flat';
  /** One per semester, oldest first, as a fraction of the highest price. */
  barHeights: number[];
  source: string;
}

/** The market-pulse widget of the home screen. */
export interface MarketWidget {
  /** Replaces the widget's content, which the phone retains while the app is closed. */
  showSnapshot(snapshot: MarketSnapshot): Promise<void>;
}
