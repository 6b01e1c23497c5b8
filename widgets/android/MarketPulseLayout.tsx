import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { MarketFigures, MarketSnapshot } from '@/platform';

import type { Palette } from '../palette';

// The library calls these components as plain functions, so they use no hooks and no fragments.

const MEDIUM_MIN_WIDTH = 270;
const CHART_HEIGHT = 72;
/** The file names of the fonts in the react-native-android-widget entry of app.json. */
const FONTS = { regular: 'DMSans_400Regular', bold: 'DMSans_700Bold' };

interface LabelProps {
  text: string;
  size: number;
  color: Palette['accent'];
  isBold?: boolean;
  lineCount?: number;
}

function Label({ text, size, color, isBold, lineCount = 1 }: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={lineCount}
      truncate="END"
      style={{ fontSize: size, color, fontFamily: isBold ? FONTS.bold : FONTS.regular }}
    />
  );
}

function Arch({ color, size }: { color: string; size: number }): ReactElement {
  const svg = `<svg viewBox="0 0 24 24"><path d="M5 22V11a7 7 0 0 1 14 0v11" fill="none" stroke="${color}" stroke-width="4"/></svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

interface FiguresProps {
  figures: MarketFigures;
  palette: Palette;
}

function Figures({
  figures,
  palette,
  isMedium,
}: FiguresProps & { isMedium: boolean }): ReactElement {
  return (
    <FlexWidget>
      <Label isBold text={figures.price} size={isMedium ? 24 : 19} color={palette.foreground} />
      <Label isBold text={figures.trend} size={12} color={palette[figures.trendDirection]} />
      <Label text={figures.source} size={11} color={palette.muted} />
    </FlexWidget>
  );
}

function PriceChart({ figures: { barHeights }, palette }: FiguresProps): ReactElement {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end', marginLeft: 8 }}>
      {barHeights.map((barHeight, index) => (
        <FlexWidget
          key={index}
          style={{
            width: 9,
            height: Math.round(barHeight * CHART_HEIGHT),
            marginLeft: 3,
            borderRadius: 4,
            backgroundColor: index === barHeights.length - 1 ? palette.latestBar : palette.bar,
          }}
        />
      ))}
    </FlexWidget>
  );
}

interface MarketPulseLayoutProps {
  /** Null until the app has been opened once. */
  snapshot: MarketSnapshot | null;
  palette: Palette;
  url: string;
  /** In density-independent pixels. */
  width: number;
}

export function MarketPulseLayout({
  snapshot,
  palette,
  url,
  width,
}: MarketPulseLayoutProps): ReactElement {
  const isMedium = width >= MEDIUM_MIN_WIDTH;
  const figures = snapshot?.figures;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={snapshot?.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        padding: 14,
        borderRadius: 20,
        backgroundColor: palette.card,
      }}
    >
      {snapshot ? (
        <FlexWidget
          style={{ flex: 1, width: 0, height: 'match_parent', justifyContent: 'space-between' }}
        >
          <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 5 }}>
            <Arch color={palette.accent} size={14} />
            <Label isBold text={snapshot.title} size={13} color={palette.foreground} />
          </FlexWidget>
          {figures ? (
            <Figures figures={figures} palette={palette} isMedium={isMedium} />
          ) : (
            <FlexWidget />
          )}
          <Label
            text={snapshot.message}
            size={figures ? 12 : 15}
            lineCount={figures ? 1 : 4}
            isBold={snapshot.isMessageHighlighted || !figures}
            color={snapshot.isMessageHighlighted ? palette.accent : palette.muted}
          />
        </FlexWidget>
      ) : (
        <Arch color={palette.accent} size={48} />
      )}
      {figures && isMedium && <PriceChart figures={figures} palette={palette} />}
    </FlexWidget>
  );
}
