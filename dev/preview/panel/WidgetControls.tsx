import type { JSX } from 'react';
import { TODAY_URL } from '../../../src/data/deepLinks';
import { findWidgetEntry } from '../../../src/domain/widgets/findWidgetEntry';
import type { ControlsProps } from './types';
import WidgetPreview from './WidgetPreview';

const WIDGET_SIZES = ['small', 'medium'] as const;

/** Shows the entry of the published snapshot for the device's time. */
export default function WidgetControls({
  device,
  state: { widgetSnapshot },
}: ControlsProps): JSX.Element {
  return (
    <fieldset>
      <legend>Widgets</legend>
      {widgetSnapshot ? (
        WIDGET_SIZES.map(size => (
          <WidgetPreview
            key={size}
            size={size}
            content={findWidgetEntry(widgetSnapshot, device.getNow())[size]}
            onPress={() => void device.deepLinks.emit(TODAY_URL)}
          />
        ))
      ) : (
        <p>The app has not published a snapshot yet.</p>
      )}
    </fieldset>
  );
}
