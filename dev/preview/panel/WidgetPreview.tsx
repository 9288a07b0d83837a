import type { JSX } from 'react';
import type {
  WidgetContent,
  WidgetDay,
  WidgetIcon,
  WidgetSize,
} from '../../../src/types/widget';
import { buildRingSvg } from '../../../src/widgets/buildRingSvg';
import { getWidgetGlyph, ICON_FONT } from '../../../src/widgets/getWidgetGlyph';
import './widget.css';

function Glyph({ icon }: { icon: WidgetIcon }): JSX.Element {
  const { character, color } = getWidgetGlyph(icon);
  return <i style={{ color, fontFamily: ICON_FONT }}>{character}</i>;
}

interface DayColumnProps {
  day: WidgetDay;
  lineCount: number;
}

function DayColumn({ day, lineCount }: DayColumnProps): JSX.Element {
  const ringUrl = `data:image/svg+xml,${encodeURIComponent(buildRingSvg(day.score))}`;
  return (
    <div className="day">
      {day.heading}
      <div className="ring" style={{ backgroundImage: `url("${ringUrl}")` }}>
        <b>{day.score ?? '–'}</b>
      </div>
      <div style={{ height: `${lineCount}lh` }}>
        {day.lines.map(({ icon, text }) => (
          <div key={text} className="line">
            {icon && <Glyph icon={icon} />} {text}
          </div>
        ))}
      </div>
    </div>
  );
}

interface WidgetPreviewProps {
  content: WidgetContent;
  size: WidgetSize;
  onPress: () => void;
}

/** An HTML version of the widget views, because neither native one runs in a browser. */
export default function WidgetPreview({
  content: { title, caption, days, message, accessibilityLabel },
  size,
  onPress,
}: WidgetPreviewProps): JSX.Element {
  const lineCount = Math.max(0, ...days.map(day => day.lines.length));
  return (
    <button
      className={`widget ${size}`}
      aria-label={accessibilityLabel}
      onClick={onPress}
    >
      <div className="header">
        <b>{title}</b>
        {caption}
      </div>
      <div className="columns">
        {days.map(day => (
          <DayColumn key={day.heading} day={day} lineCount={lineCount} />
        ))}
        {message && (
          <div className="message">
            <Glyph icon={message.icon} />
            <b>{message.title}</b>
            {message.body}
          </div>
        )}
      </div>
    </button>
  );
}
