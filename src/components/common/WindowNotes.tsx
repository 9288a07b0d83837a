import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatHazards,
  formatLegalNightNote,
} from '../../domain/format/formatWindow';
import { isWindowSafe } from '../../domain/scoring/hazards';
import type { SitWindow } from '../../types/score';
import IconText from './IconText';

interface WindowNotesProps {
  window: SitWindow;
  timeZone: string;
}

/** The hazards of a window and its overlap with the legal night of deer. */
export default function WindowNotes({
  window,
  timeZone,
}: WindowNotesProps): JSX.Element {
  const { t } = useTranslation();
  const hazards = formatHazards(t, window);
  const legalNightNote = formatLegalNightNote(t, timeZone, window);
  return (
    <>
      {hazards !== null && (
        <IconText
          icon="alert-outline"
          text={hazards}
          variant="label"
          color={isWindowSafe(window) ? 'scoreFair' : 'error'}
        />
      )}
      {legalNightNote !== null && (
        <IconText
          icon="scale-balance"
          text={legalNightNote}
          color="textSubtle"
          iconColor="info"
        />
      )}
    </>
  );
}
