import { useCallback, useState, type JSX } from 'react';
import PositionPage from '../components/onboarding/PositionPage';
import WelcomePage from '../components/onboarding/WelcomePage';
import { useAppDispatch } from '../hooks/useAppStore';
import { createLocationAtPosition } from '../store/thunks/locations';
import type { PositionError } from '../types/location';
import LocationEditorSheet from './connected/LocationEditorSheet';

interface EditorState {
  positionError?: PositionError;
}

/** The navigator replaces this screen with Today as soon as a location exists. */
export default function OnboardingScreen(): JSX.Element {
  const dispatch = useAppDispatch();
  const [page, setPage] = useState<'welcome' | 'position'>('welcome');
  const [isLocating, setIsLocating] = useState(false);
  const [editor, setEditor] = useState<EditorState | null>(null);
  const showWelcomePage = useCallback(() => setPage('welcome'), []);

  async function handleUsePosition(): Promise<void> {
    setIsLocating(true);
    const positionError = await dispatch(createLocationAtPosition());
    setIsLocating(false);
    if (positionError) {
      setEditor({ positionError });
    }
  }

  return (
    <>
      {page === 'welcome' ? (
        <WelcomePage onContinue={() => setPage('position')} />
      ) : (
        <PositionPage
          isLocating={isLocating}
          onUsePosition={() => void handleUsePosition()}
          onChooseOnMap={() => setEditor({})}
          onBack={showWelcomePage}
        />
      )}
      {editor && (
        <LocationEditorSheet
          positionError={editor.positionError}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
